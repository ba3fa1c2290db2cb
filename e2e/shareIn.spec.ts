import { expect, test } from './support/fixtures';

const DIARY = { rankedPlaces: [{ name: 'Fig & Tinder' }] };
const NOTE = 'Ask for the terrace';

const SHARES = [
  {
    description: 'with coordinates',
    content: {
      url: 'https://maps.apple.com/place?coordinate=41.9012,-87.6601&name=Quillfern',
    },
    mapButtonName: 'Quillfern, Been',
  },
  {
    description: 'without coordinates',
    content: { text: 'Quillfern\nhttps://maps.app.goo.gl/XyZ789' },
    mapButtonName: /1 place needs a pin/,
  },
];

for (const { description, content, mapButtonName } of SHARES) {
  test(`check 2: a Been share ${description} opens the ranking flow at the next launch`, async ({
    phone,
    page,
  }) => {
    await phone.install({ diary: DIARY });
    await phone.sharePlace({ ...content, status: 'been', note: NOTE });

    await phone.openApp();

    await page.getByRole('button', { name: /^Prefer Quillfern/ }).click();
    await expect(page.getByText('#1 of 2')).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(
      page.getByRole('button', { name: mapButtonName }),
    ).toBeVisible();
    await page.getByRole('tab', { name: 'Diary' }).click();
    await page.getByRole('button', { name: /^Quillfern, Number 1/ }).click();
    await page.getByRole('tab', { name: 'About' }).click();
    await expect(page.getByText(NOTE)).toBeVisible();
  });
}
