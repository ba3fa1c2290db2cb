import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { pressButtons } from './support/steps';

async function startAddingPlace(page: Page, name: string) {
  await pressButtons(page, 'Add place');
  await page
    .getByRole('searchbox', { name: 'Name, area or maps link' })
    .fill(name);
  await pressButtons(page, new RegExp(`^Add “${name}”`));
}

test('check 1: a café saved as Want gets a pin, and Stats shows 0 visits', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await pressButtons(page, 'Skip');
  await pressButtons(page, 'Continue');

  await startAddingPlace(page, 'Quiet Kettle');
  await page.getByRole('radio', { name: 'Café' }).click();
  await page.getByRole('radio', { name: 'Want' }).click();
  await pressButtons(page, 'Confirm pin');
  await pressButtons(page, 'Save place');

  await expect(
    page.getByTestId('map').getByRole('button', { name: 'Quiet Kettle, Want' }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByLabel('Visits: 0')).toBeVisible();
});

test('check 10: offline, a place and a visit save, and the area waits for a connection', async ({
  phone,
  page,
}) => {
  await phone.launch({
    diary: {
      settings: {
        mapCamera: { center: { lat: 41.9277, lng: -87.7068 }, zoom: 16 },
      },
    },
    device: { isOnline: false },
  });

  await phone.longPressMap({ x: 195, y: 380 });
  await page.getByRole('textbox', { name: 'Name' }).fill('Corner Tamales');
  await pressButtons(page, 'Save place');
  await pressButtons(page, 'Details');
  await pressButtons(page, 'Log visit');
  await pressButtons(page, 'Save visit');
  await pressButtons(page, 'Done');

  await expect(page.getByRole('tab', { name: 'Visits (1)' })).toBeVisible();
  await page.getByRole('tab', { name: 'About' }).click();
  const areaRow = page.getByText('Area', { exact: true }).locator('..');
  await expect(areaRow).toContainText('—');

  await phone.updateDevice({ isOnline: true });

  await expect(areaRow).toContainText('Logan Square, Chicago');
});

test('ranking a new Been place ends on its preview', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: {} });

  await startAddingPlace(page, 'Quiet Kettle');
  await page.getByRole('radio', { name: 'Been' }).click();
  await pressButtons(page, 'Save place');
  await pressButtons(page, 'Confirm pin and save');
  await pressButtons(page, 'Done');

  await expect(
    page.getByRole('region', { name: 'Place preview' }),
  ).toContainText('#1 of 1');
});

test('a place added from the visit editor returns to that visit', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: { places: [{ name: 'Far Away Diner' }] } });
  await pressButtons(page, 'Log a visit');
  await pressButtons(page, /^Add a new place/);

  await page
    .getByRole('searchbox', { name: 'Name, area or maps link' })
    .fill('Quiet Kettle 41.9005, -87.6615');
  await pressButtons(page, 'Save place');
  await pressButtons(page, 'Save visit');
  await pressButtons(page, 'Done');

  await expect(
    page.getByRole('heading', { name: 'Quiet Kettle' }),
  ).toBeVisible();
});
