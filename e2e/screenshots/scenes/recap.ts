import { openTab, pressButtons } from '../../support/steps';
import { LONG_NAME_DIARY } from '../longNameDiary';
import type { SceneContext, Scenes } from '../scene';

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
};
