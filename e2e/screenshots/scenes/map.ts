import { getButton, pressButtons } from '../../support/steps';
import { PHOTOLESS_DIARY } from '../diaries';
import type { Scenes } from '../scene';
import { LONG_NAME, waitForText } from '../steps';

export const mapScenes: Scenes = {
  async 'a full map'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await getButton(page, 'Add place').waitFor();
    await recordState('filled');
    await page.getByRole('searchbox').fill('ital');
    await recordState('search-results');
    await pressButtons(page, /^Osteria Lumachella, It/);
    await recordState('preview');
    await pressButtons(page, 'Close preview', 'Cuisine');
    await page.getByRole('checkbox', { name: 'Italian' }).click();
    await recordState('cuisine-filter');
    await pressButtons(page, 'Done', 'Price');
    await page.getByRole('checkbox', { name: 'Cheap eats' }).click();
    await recordState('price-filter');
    await pressButtons(page, 'Done');
    await recordState('filtered');
  },

  async 'a map without photos, location or connection'({
    phone,
    page,
    recordState,
  }) {
    await phone.launch({
      diary: PHOTOLESS_DIARY,
      device: { isOnline: false, isLocationAllowed: false },
    });
    await waitForText(page, /^Offline/);
    await recordState('offline');
    await pressButtons(page, 'Show my location');
    await recordState('location-denied');
    await pressButtons(page, 'Not now');
    // In a short window the banners cover this pin, so a pointer cannot reach it.
    await getButton(page, `${LONG_NAME}, Been`).dispatchEvent('click');
    await recordState('preview-long-name');
    await pressButtons(page, 'Close preview', '2 places');
    await waitForText(page, '2 places here');
    await recordState('same-spot');
    await pressButtons(page, 'Close');
    await page.getByRole('searchbox').fill('zzz');
    await recordState('search-no-results');
  },
};
