import { expect, test } from './support/fixtures';

const PARIS = { lat: 48.86, lng: 2.35 };
const PARIS_DIARY = {
  places: [
    { name: 'Bistro', location: PARIS },
    { name: 'Brasserie', location: { lat: 48.861, lng: 2.352 } },
  ],
  settings: { mapCamera: { center: PARIS, zoom: 9 } },
};

test('a new install that declines the location starts on an empty map', async ({
  phone,
  page,
}) => {
  await phone.launch({ device: { isLocationAllowed: false } });

  for (const name of ['Next', 'Next', 'Get started', 'Continue']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('Start your map')).toBeVisible();
});

test('a cluster zooms in to its pins', async ({ phone, page }) => {
  await phone.launch({ diary: PARIS_DIARY });

  await page.getByRole('button', { name: '2 places' }).click();

  await expect(page.getByRole('button', { name: /, Want$/ })).toHaveCount(2);
});

test('the preview leaves the map credit uncovered', async ({ phone, page }) => {
  await phone.launch({ diary: PARIS_DIARY });
  await page.getByRole('searchbox').fill('bistro');
  await page.getByRole('button', { name: /^Bistro/ }).click();
  const preview = page.getByRole('region', { name: 'Place preview' });
  const credit = page.getByText('© OpenStreetMap');

  await expect(async () => {
    const previewBox = await preview.boundingBox();
    const creditBox = await credit.boundingBox();
    expect(previewBox && previewBox.y + previewBox.height).toBeCloseTo(
      creditBox?.y ?? NaN,
      0,
    );
  }).toPass();
});

test('the map says when it is offline', async ({ phone, page }) => {
  await phone.launch({ diary: PARIS_DIARY });

  await phone.updateDevice({ isOnline: false });

  await expect(page.getByText(/^Offline/)).toBeVisible();
});
