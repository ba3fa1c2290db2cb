import { openTab, pickOption, pressButtons } from '../../support/steps';
import { LONG_NAME_DIARY } from '../longNameDiary';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const statsScenes: Scenes = {
  async 'no visits'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await page.getByRole('tab', { name: 'Stats' }).waitFor();
    await phone.updateDevice({ readMode: 'stall' });
    await openTab(page, 'Stats');
    await recordState('loading');
    await phone.updateDevice({ readMode: 'fail' });
    await waitForText(page, 'Couldn’t load this');
    await recordState('error');
    await phone.updateDevice({ readMode: 'succeed' });
    await pressButtons(page, 'Try again');
    await waitForText(page, 'It starts with a visit');
    await recordState('empty');
  },

  async 'one bare visit'({ phone, page, recordState }) {
    const visits = [{ date: '2027-01-09T19:30:00-06:00' }];
    await phone.launch({
      diary: {
        rankedPlaces: [{ name: 'Quiet Kettle', location: null, visits }],
        proPlan: 'yearly',
      },
    });
    await openTab(page, 'Stats');
    await waitForText(page, 'Top cuisines');
    await recordState('one-visit');
    await recordState('one-visit-end', { topText: 'Areas explored' });
  },

  async 'a full diary'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await openTab(page, 'Stats');
    await waitForText(page, 'Top cuisines');
    await recordState('all-time');
    await pressButtons(page, /^Year:/);
    await recordState('year-sheet');
    await pickOption(page, '2026');
    await pressButtons(page, /^Top cuisines: show all/);
    await recordState('cuisines-sheet');
    await pressButtons(page, 'Close');
    await recordState('calendar', { topText: 'Eating-out calendar' });
    await pressButtons(page, /^December 2026:/);
    await recordState('day-sheet');
    await pressButtons(page, 'Close');
    await recordState('companions', { topText: 'Who you eat with' });
    await recordState('spending-locked', { topText: 'Spending by month' });
    await phone.grantPurchase('yearly');
    await waitForText(page, 'Average visit');
    await recordState('spending', { topText: 'Spending by month' });
  },

  async 'long names'({ phone, page, recordState }) {
    await phone.launch({ diary: { ...LONG_NAME_DIARY, proPlan: 'yearly' } });
    await openTab(page, 'Stats');
    await waitForText(page, 'Average visit');
    await recordState('long-names');
    await recordState('long-names-end', { topText: 'Areas explored' });
  },
};
