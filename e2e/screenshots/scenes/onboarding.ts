import { pressButtons } from '../../support/steps';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const onboardingScenes: Scenes = {
  async 'a first launch'({ phone, page, recordState }) {
    await phone.launch({ device: { isLocationAllowed: false } });
    await waitForText(page, 'Your own food map');
    await recordState('map-page');
    await pressButtons(page, 'Next');
    await recordState('ranking-page');
    await pressButtons(page, 'Next');
    await recordState('journal-page');
    await pressButtons(page, 'Get started');
    await recordState('location-page');
    await pressButtons(page, 'Continue');
    await waitForText(page, 'Start your map');
    await recordState('world-map');
  },
};
