import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const RANKED_NAMES = [
  'Alder',
  'Birch',
  'Cedar',
  'Elm',
  'Fir',
  'Hazel',
  'Larch',
];
const NEW_NAME = 'Newcomer';

async function addBeenPlace(page: Page) {
  await page.getByRole('button', { name: 'Add place' }).click();
  await page
    .getByRole('searchbox', { name: 'Name, area or maps link' })
    .fill(NEW_NAME);
  await page.getByRole('button', { name: `Add “${NEW_NAME}”` }).click();
  await page.getByRole('radio', { name: 'Been' }).click();
  await page.getByRole('button', { name: 'Save place' }).click();
  await page.getByRole('button', { name: 'Save without a pin' }).click();
  await expect(page.getByText('Which did you prefer?')).toBeVisible();
}

async function openRanking(page: Page) {
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Diary' }).click();
}

test.beforeEach(async ({ phone, page }) => {
  await phone.launch({
    diary: { rankedPlaces: RANKED_NAMES.map(name => ({ name })) },
  });
  await addBeenPlace(page);
});

test('check 3: with 7 ranked places, 3 comparisons rank a new one', async ({
  page,
}) => {
  const getCard = (name: string) =>
    page.getByRole('button', { name: `Prefer ${name}` });

  await getCard('Elm').click();
  await expect(getCard('Hazel')).toBeVisible();
  await getCard(NEW_NAME).click();
  await getCard('Fir').click();
  await openRanking(page);
  await page.getByRole('button', { name: NEW_NAME }).click();

  await expect(page.getByRole('heading', { name: NEW_NAME })).toBeVisible();
  await expect(
    page.getByText('#6 of 8').filter({ visible: true }),
  ).toBeVisible();
});

test('check 4: a tie puts the new place directly after its opponent', async ({
  page,
}) => {
  await expect(page.getByRole('button', { name: 'Prefer Elm' })).toBeVisible();

  await page.getByRole('button', { name: 'Too close to call' }).click();
  await openRanking(page);

  await expect(
    page.getByRole('button', { name: 'Elm, Number 4' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: `${NEW_NAME}, Number 5` }),
  ).toBeVisible();
});
