import { THEME_NAMES } from '../../../src/domain/appearance';
import {
  openSettings,
  openTab,
  pickOption,
  pressButtons,
} from '../../support/steps';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const appearanceScenes: Scenes = {
  async 'the free tier'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openSettings(page);
    await pressButtons(page, /^Appearance/);
    await recordState('locked');
  },

  async 'every theme'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await phone.grantPurchase('yearly');
    await openSettings(page);
    await pressButtons(page, /^Appearance/);
    await recordState('unlocked');
    for (const themeName of THEME_NAMES) {
      await pickOption(page, new RegExp(`^${themeName} theme`, 'i'));
      await pressButtons(page, 'Back', 'Back');
      await openTab(page, 'Stats');
      await waitForText(page, 'Top cuisines');
      await recordState(`${themeName}-theme`);
      await pressButtons(page, 'Settings', /^Appearance/);
    }
  },
};
