import { getButton, openSettings, pressButtons } from '../../support/steps';
import { LONG_NAME_DIARY } from '../longNameDiary';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const backupScenes: Scenes = {
  async 'the free tier'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openSettings(page);
    await pressButtons(page, /^Backup and export/);
    await recordState('locked');
  },

  async 'a backup, a restore and an export'({ phone, page, recordState }) {
    const restoreButton = getButton(page, 'Choose a backup file');
    await phone.launch({ diary: { ...LONG_NAME_DIARY, proPlan: 'yearly' } });
    await openSettings(page);
    await pressButtons(page, /^Backup and export/);
    await recordState('no-backup');
    await phone.updateDevice({ readMode: 'stall' });
    await pressButtons(page, 'Back up now');
    await waitForText(page, 'Making your backup');
    await recordState('backup-progress');
    await pressButtons(page, 'Cancel');
    await waitForText(page, 'Cancelling…');
    await recordState('backup-cancelling');
    await phone.updateDevice({ readMode: 'succeed' });
    await waitForText(page, 'Backup cancelled');
    await pressButtons(page, 'Back up now');
    await waitForText(page, 'Your backup is ready');
    await recordState('backup-ready');
    await pressButtons(page, 'Share');
    await waitForText(page, 'Last backup');
    await recordState('backed-up');
    await phone.chooseFiles(restoreButton, await phone.getSharedFiles());
    await waitForText(page, 'Replace your diary?');
    await recordState('restore-dialog');
    await phone.updateDevice({ readMode: 'stall' });
    await pressButtons(page, 'Replace diary');
    await waitForText(page, 'Restoring your diary');
    await recordState('restore-progress');
    await pressButtons(page, 'Cancel');
    await phone.updateDevice({ readMode: 'succeed' });
    await waitForText(page, 'Restore cancelled');
    await recordState('restore-cancelled');
    await phone.chooseFiles(restoreButton, {
      name: 'notes.zip',
      mimeType: 'application/zip',
      buffer: Buffer.from('not an archive'),
    });
    await waitForText(page, 'This file is incomplete');
    await recordState('restore-error');
    await pressButtons(page, 'OK', /^Export places/);
    await waitForText(page, 'Your spreadsheet is ready');
    await recordState('export-ready');
  },
};
