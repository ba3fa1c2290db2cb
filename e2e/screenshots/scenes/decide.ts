import { openTab, pickOption, pressButtons } from '../../support/steps';
import { LONG_NAME_DIARY, LONG_PERSON_NAME } from '../longNameDiary';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const decideScenes: Scenes = {
  async 'no places'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openTab(page, 'Decide');
    await recordState('empty');
  },

  async 'suggestions and filters'({ phone, page, recordState }) {
    await phone.launch({ diary: 'sample' });
    await openTab(page, 'Decide');
    await recordState('favourite');
    await page.getByRole('checkbox', { name: 'Comfort' }).click();
    await recordState('mood');
    await pressButtons(page, 'Edit Comfort cuisines');
    await recordState('mood-cuisines');
    await pressButtons(page, 'Done', /^Area:/);
    await recordState('area-sheet');
    await pickOption(page, /^Within 1 km/);
    await waitForText(page, 'Widen filters');
    await recordState('few-matches');
    await pressButtons(page, /^Price:/);
    await recordState('price-sheet');
    await pickOption(page, 'Up to $');
    await recordState('no-matches');
    await page.getByRole('checkbox', { name: 'Comfort' }).click();
    await pressButtons(page, /^Area:/);
    await pickOption(page, 'Anywhere');
    await pressButtons(page, /^Price:/);
    await pickOption(page, 'Any price');
    await pickOption(page, 'New');
    await pressButtons(page, /^Going with:/);
    await recordState('person-sheet');
    await pickOption(page, 'Maya');
    await recordState('new-with-person');
  },

  async 'long names'({ phone, page, recordState }) {
    await phone.launch({ diary: LONG_NAME_DIARY });
    await openTab(page, 'Decide');
    await pressButtons(page, /^Going with:/);
    await pickOption(page, LONG_PERSON_NAME);
    await recordState('long-names');
  },

  async 'location denied'({ phone, page, recordState }) {
    await phone.launch({
      diary: LONG_NAME_DIARY,
      device: { isLocationAllowed: false },
    });
    await openTab(page, 'Decide');
    await pressButtons(page, /^Area:/);
    await pickOption(page, /^Within 3 km/);
    await waitForText(page, 'Location is off');
    await recordState('location-denied');
    await phone.updateDevice({
      isLocationAllowed: true,
      locationSignal: 'unavailable',
    });
    await pressButtons(page, /^Area:/);
    await pickOption(page, /^Within 1 km/);
    await waitForText(page, 'Couldn’t find you');
    await recordState('location-unavailable');
    await phone.updateDevice({ locationSignal: 'slow' });
    await pressButtons(page, 'Try again');
    await recordState('locating');
  },
};
