import { openTab, pickOption, pressButtons } from '../../support/steps';
import { PHOTOLESS_DIARY } from '../diaries';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const diaryScenes: Scenes = {
  async 'a full diary'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await openTab(page, 'Diary');
    await recordState('ranking');
    await openTab(page, 'Want to try');
    await recordState('want');
    await openTab(page, 'Visits');
    await recordState('visits');
    await pressButtons(page, 'Search your diary');
    await recordState('search');
    await page.getByRole('searchbox', { name: /^Places, dishes/ }).fill('piz');
    await recordState('search-results');
    await pressButtons(page, 'Cancel');
    await openTab(page, 'Ranking');
    await pressButtons(page, /2 places to rank/);
    await recordState('comparison');
    await pressButtons(page, 'Too close to call');
    await waitForText(page, 'Added to your ranking');
    await recordState('comparison-result');
  },

  async 'a diary without photos or location'({ phone, page, recordState }) {
    await phone.launch({
      diary: PHOTOLESS_DIARY,
      device: { isLocationAllowed: false },
    });
    await openTab(page, 'Diary');
    await recordState('ranking-without-photos');
    await pickOption(page, 'Bars');
    await recordState('ranking-no-matches');
    await pressButtons(page, 'Clear filters');
    await openTab(page, 'Want to try');
    await pickOption(page, 'Nearest');
    await recordState('want-location-denied');
    await openTab(page, 'Ranking');
    await pressButtons(page, /1 place to rank/);
    await recordState('comparison-without-photos');
    await phone.updateDevice({ isDiskFull: true });
    await pressButtons(page, 'Too close to call');
    await waitForText(page, 'Couldn’t save the rank');
    await recordState('comparison-save-failed');
    await phone.updateDevice({ isDiskFull: false });
    await pressButtons(page, 'Try again');
    await waitForText(page, 'Added to your ranking');
    await recordState('comparison-result-without-photos');
  },

  async 'an empty diary'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await pressButtons(page, 'Log a visit');
    await recordState('place-picker-empty');
    await pressButtons(page, 'Close');
    await recordState('visit-without-place');
    await pressButtons(page, 'Cancel');
    await openTab(page, 'Diary');
    await recordState('ranking-empty');
    await openTab(page, 'Want to try');
    await recordState('want-empty');
    await openTab(page, 'Visits');
    await recordState('visits-empty');
    await phone.sharePlace({ name: 'Quillfern', status: 'been' });
    await waitForText(page, 'Your ranking has begun');
    await recordState('first-rank');
  },
};
