import { openTab, pressButtons } from '../../support/steps';
import { LONG_LIST_NAME, LONG_NAME_DIARY } from '../longNameDiary';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const listScenes: Scenes = {
  async 'no lists'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openTab(page, 'Lists');
    await recordState('empty');
    await pressButtons(page, 'Paste a list link', 'Preview');
    await recordState('paste-error');
    await pressButtons(page, 'Cancel', 'Create a list');
    await page.getByLabel('List name').fill('Date night');
    await recordState('name-dialog');
    await pressButtons(page, 'Create');
    await waitForText(page, 'Nothing here yet');
    await recordState('detail-empty');
    await pressButtons(page, 'Add places');
    await recordState('add-places-empty');
  },

  async 'lists with photos'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await openTab(page, 'Lists');
    await recordState('filled');
    await pressButtons(page, 'Options for Date night');
    await recordState('menu');
    await pressButtons(page, 'Delete list');
    await recordState('delete-dialog');
    await pressButtons(page, 'Cancel', /^Date night,/);
    await recordState('detail');
    await pressButtons(page, 'Add places');
    await page.getByRole('checkbox').first().click();
    await recordState('add-places');
    await pressButtons(page, 'Close', /^Fig & Tinder,/, 'Add to list');
    await recordState('add-to-list');
    await pressButtons(page, 'Done', 'Back', 'Show on the map');
    await recordState('on-map');
  },

  async 'long names'({ phone, page, recordState }) {
    await phone.launch({ diary: LONG_NAME_DIARY });
    await openTab(page, 'Lists');
    await recordState('long-names');
    await pressButtons(page, new RegExp(`^${LONG_LIST_NAME},`));
    await recordState('detail-long-names');
    await pressButtons(page, 'Options for Pierogi Comet');
    await recordState('place-menu');
    await pressButtons(page, 'Close', 'Share as link');
    await waitForText(page, 'Some places will be left out');
    await recordState('share-warning');
    await phone.updateDevice({ isDiskFull: true });
    await pressButtons(page, 'Cancel', 'Options for Pierogi Comet', 'Move up');
    await waitForText(page, /^Couldn’t save/);
    await recordState('save-error');
  },
};
