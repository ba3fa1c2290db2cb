import { getButton, openTab, pressButtons } from '../../support/steps';
import { PHOTOLESS_DIARY } from '../diaries';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const placeDetailScenes: Scenes = {
  async 'a place with photos'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await openTab(page, 'Diary');
    await pressButtons(page, /^Osteria Lumachella, Number/);
    await recordState('visits');
    await openTab(page, 'Dishes');
    await recordState('dishes');
    await pressButtons(page, 'More');
    await recordState('menu-pro-locked');
    await pressButtons(page, 'Delete place');
    await recordState('delete-prompt');
    await pressButtons(page, 'Cancel', 'Add to list');
    await recordState('add-to-list');
    await pressButtons(page, 'Close');
    await openTab(page, /^Visits \(/);
    const photoButton = getButton(page, /^Photo 1 of/).first();
    await photoButton.click();
    await recordState('photo-viewer');
    await pressButtons(page, 'Close');
    await phone.removeMediaFiles();
    await photoButton.click();
    await waitForText(page, 'This photo can’t be shown');
    await recordState('photo-viewer-missing-file');
  },

  async 'places without photos'({ phone, page, recordState }) {
    await phone.launch({ diary: { ...PHOTOLESS_DIARY, proPlan: 'yearly' } });
    await openTab(page, 'Diary');
    await pressButtons(page, /^The Extraordinarily.*Number/);
    await recordState('long-name');
    await openTab(page, 'About');
    await page.mouse.wheel(0, 600);
    await recordState('about');
    await pressButtons(page, 'More', 'Set avatar');
    await recordState('avatar-sheet');
    await pressButtons(page, 'Close', 'More', 'Edit place');
    await recordState('edit-place');
    await pressButtons(page, 'Cancel', 'Back');
    await openTab(page, 'Want to try');
    await pressButtons(page, /^Pierogi Comet/);
    await recordState('want-without-pin');
    await openTab(page, /^Visits$/);
    await recordState('visits-empty');
    await pressButtons(page, 'Mark as Been', 'Skip');
    await waitForText(page, 'Not ranked yet');
    await recordState('unranked');
  },
};
