import type { Page } from '@playwright/test';
import type { DiarySeed } from '../dev/sampleDiary/diarySeed';
import { expect, test } from './support/fixtures';

const DIARY: DiarySeed = {
  rankedPlaces: Array.from({ length: 10 }, (_, index) => ({
    name: `Been ${index + 1}`,
    price: 1,
  })),
  places: [
    { name: 'Tacos Centella', price: 1 },
    { name: 'Miso Midnight', price: 2 },
    { name: 'Forno Civetta', price: 2 },
    { name: 'Salt Parallel', price: 3 },
    { name: 'Quiet Kettle', price: null },
  ],
};

async function decideOnNewPlace(page: Page, priceLabel: string) {
  await page.getByRole('tab', { name: 'Decide' }).click();
  await page.getByRole('radio', { name: 'New' }).click();
  await page.getByRole('button', { name: /^Price:/ }).click();
  await page.getByRole('radio', { name: priceLabel, exact: true }).click();
  return page.getByRole('list', { name: 'Suggestions' }).getByRole('listitem');
}

test('check 7: New with a price ceiling of 2 suggests three Want places within it', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: DIARY });

  const cards = await decideOnNewPlace(page, 'Up to $$');

  await expect(cards).toHaveCount(3);
  for (const name of ['Tacos Centella', 'Miso Midnight', 'Forno Civetta']) {
    await expect(cards.filter({ hasText: name })).toBeVisible();
  }
});

test('check 8: a single match shows one card and "Widen filters"', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: DIARY });

  const cards = await decideOnNewPlace(page, 'Up to $');

  await expect(cards).toHaveText([/Tacos Centella/]);
  await expect(page.getByText('Widen filters')).toBeVisible();
});
