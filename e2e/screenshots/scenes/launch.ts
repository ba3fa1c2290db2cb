import { LOG_VISIT_LINK } from '../../../src/domain/logVisitLink';
import { SCHEMA_VERSION } from '../../../src/storage/migrations';
import { pressButtons } from '../../support/steps';
import { PHOTOLESS_DIARY } from '../diaries';
import type { Scenes } from '../scene';
import { LONG_NAME, waitForText } from '../steps';

export const launchScenes: Scenes = {
  async 'places shared from a maps app'({ phone, page, recordState }) {
    await phone.install({ diary: PHOTOLESS_DIARY });
    await phone.writeInboxFile('damaged.json', '{');
    await phone.openApp();
    await waitForText(page, 'A shared place couldn’t be read');
    await recordState('share-unreadable');
    await pressButtons(page, 'OK');
    await phone.sharePlace({ name: LONG_NAME.replace('Wine', 'Beer') });
    await waitForText(page, /^Saved The/);
    await recordState('share-saved');
  },

  async 'the widget, with a slow location signal'({
    phone,
    page,
    recordState,
  }) {
    await phone.install({
      diary: PHOTOLESS_DIARY,
      device: { locationSignal: 'slow' },
    });
    await phone.openLink(LOG_VISIT_LINK);
    await waitForText(page, 'Finding where you are…');
    await recordState('visit-locating');
  },

  async 'a diary that cannot be opened'({ phone, page, recordState }) {
    await phone.launch({ device: { isDiskFull: true } });
    await waitForText(page, 'Your diary can’t be opened');
    await recordState('recovery');
    await phone.updateDevice({ isDiskFull: false });
    await phone.setSchemaVersion(SCHEMA_VERSION + 1);
    await pressButtons(page, 'Try again');
    await waitForText(page, 'Update Platemark');
    await recordState('recovery-newer-version');
  },
};
