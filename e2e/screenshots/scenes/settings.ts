import { openSettings, pressButtons } from '../../support/steps';
import { LONG_NAME_DIARY, LONG_PERSON_NAME } from '../longNameDiary';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const settingsScenes: Scenes = {
  async 'the free tier'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openSettings(page);
    await recordState('free');
    await pressButtons(page, /^Default currency/);
    await recordState('currency-sheet');
    await pressButtons(page, 'Close', /^People/);
    await recordState('people-empty');
    await pressButtons(page, 'Back');
    await recordState('free-end', { topText: 'Purchases' });
    await pressButtons(page, 'Delete all data', 'Delete everything');
    await recordState('delete-dialog');
    await pressButtons(page, 'Cancel', 'Privacy');
    await recordState('privacy');
    await recordState('privacy-end', { topText: 'Photos and videos' });
    await pressButtons(page, 'Back', 'Credits');
    await recordState('credits');
  },

  async 'Pro and people'({ phone, page, recordState }) {
    await phone.launch({
      diary: {
        ...LONG_NAME_DIARY,
        proPlan: 'yearly',
        settings: { lastBackupAt: '2026-12-19T18:00:00Z' },
      },
    });
    await openSettings(page);
    await recordState('pro');
    await pressButtons(page, /^People/);
    await waitForText(page, '2 visits');
    await recordState('people');
    await pressButtons(page, new RegExp(LONG_PERSON_NAME));
    await recordState('person-menu');
    await pressButtons(page, /^Merge with someone else/);
    await recordState('merge-sheet');
    await page.getByRole('radio').click();
    await recordState('merge-dialog');
  },
};
