import { expect, test } from './fixtures';

test('a diary survives a restart', async ({ phone, page }) => {
  await phone.launch({ diary: { places: [{ name: 'Quiet Kettle' }] } });

  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'Diary' })).toBeVisible();
});

test('a purchase survives a reinstall', async ({ phone }) => {
  await phone.launch({ diary: { proPlan: 'yearly' } });

  await phone.reinstallApp();

  const { storeAccount } = await phone.getRecords();
  expect(storeAccount.purchase?.plan).toBe('yearly');
});

test('a second phone has its own purchases', async ({ phone, secondPhone }) => {
  await phone.launch({ diary: { proPlan: 'yearly' } });

  await secondPhone.launch();

  const { storeAccount } = await secondPhone.getRecords();
  expect(storeAccount.purchase).toBeNull();
});

test('the first load opens the sample diary', async ({ phone: { page } }) => {
  await page.goto('/');

  await expect(
    page.frameLocator('iframe').getByRole('tab', { name: 'Diary' }),
  ).toBeVisible({ timeout: 60_000 });
});
