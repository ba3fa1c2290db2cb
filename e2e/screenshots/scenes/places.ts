import type { Page } from '@playwright/test';
import { pressButtons } from '../../support/steps';
import { PHOTOLESS_DIARY } from '../diaries';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

function getSearchBox(page: Page) {
  return page.getByRole('searchbox', { name: 'Name, area or maps link' });
}

export const placeScenes: Scenes = {
  async 'adding a place'({ phone, page, recordState }) {
    await phone.launch({ diary: PHOTOLESS_DIARY });
    await pressButtons(page, 'Add place');
    await recordState('add-place');
    await phone.updateDevice({ isOnline: false, isLocationAllowed: false });
    await pressButtons(page, /^I’m here now/);
    await recordState('add-place-offline-location-denied');
    await phone.updateDevice({ isOnline: true, isLocationAllowed: true });
    await getSearchBox(page).fill('Lar');
    await waitForText(page, 'Start in an area');
    await recordState('search-results');
    await pressButtons(page, /^Add “Lar”/);
    await recordState('editor');
    await page.getByRole('textbox', { name: 'Name' }).fill('');
    await pressButtons(page, 'Save place');
    await recordState('editor-error');
    await page.getByRole('textbox', { name: 'Name' }).fill('Quiet Kettle');
    await page.getByRole('textbox', { name: 'Note' }).fill('Cardamom buns');
    await recordState('editor-details');
    await pressButtons(page, 'Save place');
    await recordState('editor-pin-sheet');
    await pressButtons(page, 'Close', 'Cancel');
    await recordState('editor-discard-prompt');
    await pressButtons(page, 'Discard');
    await getSearchBox(page).fill('');
    await getSearchBox(page).fill('Kelp & Cinder 41.8985, -87.6595');
    await pressButtons(page, 'Save place');
    await recordState('duplicate-prompt');
  },

  async 'setting a missing pin'({ phone, page, recordState }) {
    await phone.launch({ diary: PHOTOLESS_DIARY });
    await pressButtons(page, /1 place needs a pin/);
    await recordState('pin');
    await phone.updateDevice({ isOnline: false, isLocationAllowed: false });
    await pressButtons(page, 'Go to my location');
    await recordState('pin-offline-location-denied');
    await page
      .getByRole('searchbox', { name: 'Area name or maps link' })
      .fill('Logan');
    await waitForText(page, /^Logan Square/);
    await recordState('pin-search');
    await pressButtons(page, /^Logan Square/);
    // Confirm is disabled while the map moves, which starts a frame after the press.
    await recordState('pin-at-area');
    await pressButtons(page, 'Confirm pin');
    await waitForText(page, 'Everything’s on the map');
    await recordState('pin-finished');
  },
};
