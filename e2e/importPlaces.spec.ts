import { expect, test } from './support/fixtures';

test('a new install imports a spreadsheet and shows its pins on the map', async ({
  phone,
  page,
}) => {
  await phone.launch();
  for (const name of ['Skip', 'Continue', /^Import/, /^A spreadsheet/]) {
    await page.getByRole('button', { name }).click();
  }

  await phone.chooseFiles(
    page.getByRole('button', { name: 'Choose file' }),
    'test/fixtures/import/spreadsheet-semicolon.csv',
  );
  await page.getByRole('button', { name: 'Import 4 places' }).click();
  await page.getByRole('button', { name: 'Show on the map' }).click();

  for (const name of ['Crêperie du Korrigan Bleu', 'Le Héron Distrait']) {
    await expect(
      page.getByRole('button', { name: `${name}, Want` }),
    ).toBeInViewport();
  }
});
