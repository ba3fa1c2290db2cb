import { DEFAULT_COORDINATES } from '../../../dev/fakes/geolocation';
import { LOG_VISIT_LINK } from '../../../src/domain/logVisitLink';
import { getButton, openTab, pressButtons } from '../../support/steps';
import { LONG_NAME_DIARY } from '../longNameDiary';
import type { SceneContext, Scenes } from '../scene';
import { waitForText } from '../steps';

const CARD_NAMES = [
  'visits',
  'new-places',
  'top-place',
  'top-cuisine',
  'top-companion',
  'best-month',
];

async function recordCards(
  { page, recordState }: SceneContext,
  statePrefix: string,
): Promise<void> {
  await openTab(page, 'Stats');
  await pressButtons(page, 'Your 2026 recap');
  for (const [index, cardName] of CARD_NAMES.entries()) {
    if (index > 0) {
      await pressButtons(page, 'Next card');
    }
    await page.getByRole('img', { name: `Card ${index + 1} of 6` }).waitFor();
    await recordState(`${statePrefix}-${cardName}`);
  }
}

export const recapScenes: Scenes = {
  async 'a year with photos'(context) {
    await context.phone.launch({ diary: 'sample' });
    await recordCards(context, 'filled');
    await pressButtons(context.page, /^Year: 2026/);
    await context.recordState('year-sheet');
  },

  async 'long names and no photos'(context) {
    await context.phone.launch({ diary: LONG_NAME_DIARY });
    await recordCards(context, 'long-names');
  },

  async 'a failed query and a year without visits'({
    phone,
    page,
    recordState,
  }) {
    const visits = [{ date: '2026-05-09T19:30:00-05:00' }];
    await phone.launch({
      diary: {
        rankedPlaces: [
          { name: 'Quiet Kettle', location: DEFAULT_COORDINATES, visits },
        ],
      },
    });
    await openTab(page, 'Stats');
    await getButton(page, 'Your 2026 recap').waitFor();
    await phone.updateDevice({ readMode: 'fail' });
    await pressButtons(page, 'Your 2026 recap');
    await waitForText(page, 'Couldn’t load this');
    await recordState('error');
    await phone.updateDevice({ readMode: 'succeed' });
    // A year is empty only if its visits are deleted while its recap is open.
    await phone.openLink(LOG_VISIT_LINK);
    await pressButtons(page, 'Save visit', 'More', 'Delete place', /^Delete$/);
    await waitForText(page, 'No visits in 2026');
    await recordState('empty');
  },
};
