import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createPhotos } from './support/photos';
import { getButton } from './support/steps';

async function addBeenPlace(page: Page, name: string) {
  await getButton(page, 'Add place').click();
  await page
    .getByRole('searchbox', { name: 'Name, area or maps link' })
    .fill(name);
  await getButton(page, new RegExp(`^Add “${name}”`)).click();
  await page.getByRole('radio', { name: 'Been' }).click();
  await getButton(page, 'Confirm pin').click();
  await getButton(page, 'Save place').click();
}

test('a new user saves and ranks restaurants, logs a visit with photos, and finds it all after a restart', async ({
  phone,
  page,
}) => {
  test.slow();
  await phone.launch();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Continue').click();

  await addBeenPlace(page, 'Fig & Tinder');
  await getButton(page, 'Done').click();
  await getButton(page, 'Close preview').click();
  await addBeenPlace(page, 'Noodle Almanac');
  await getButton(page, /^Prefer Noodle Almanac/).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Log a visit').click();
  await phone.chooseFiles(getButton(page, 'Add photos'), createPhotos(2));
  await getButton(page, 'Add a dish').click();
  await page.getByRole('textbox', { name: 'Dish 1' }).fill('Tantanmen');
  await page.getByLabel('Spent').fill('12,50');
  await getButton(page, 'Save visit').click();
  await expect(page.getByRole('tab', { name: 'Visits (1)' })).toBeVisible();

  await phone.restartApp();
  await page.getByRole('tab', { name: 'Diary' }).click();
  const rankedRows = getButton(page, /, Number \d/);
  await expect(rankedRows).toHaveText([/Noodle Almanac/, /Fig & Tinder/]);
  await rankedRows.first().click();

  await expect(getButton(page, /\$12\.50/)).toBeVisible();
  await expect(page.getByText('Tantanmen')).toBeVisible();
  for (const name of ['Photo 1 of 2', 'Photo 2 of 2']) {
    const image = getButton(page, name).locator('img');
    await expect(image).toBeAttached();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
});
