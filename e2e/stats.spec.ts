import { PNG } from 'pngjs';
import type { DiarySeed } from '../dev/sampleDiary/diarySeed';
import { expect, test } from './support/fixtures';

const createVisits = (month: string, days: string[]) =>
  days.map(day => ({ date: `${month}-${day}T19:30:00-05:00` }));

const diary: DiarySeed = {
  rankedPlaces: [
    {
      name: 'Basilico',
      visits: createVisits('2026-05', ['02', '09', '13', '18', '23', '30']),
    },
    {
      name: 'Cantina',
      visits: createVisits('2026-03', ['10', '14', '21', '28']),
    },
  ],
};

test.beforeEach(async ({ phone, page }) => {
  await phone.launch({ diary });
  await page.getByRole('tab', { name: 'Stats' }).click();
});

test('check 11: the best month is May and the calendar marks the visit days', async ({
  page,
}) => {
  await expect(
    page.getByRole('group', { name: 'Best month: May 2026' }),
  ).toBeVisible();

  await page
    .getByRole('button', { name: 'March 2026: 4 visits on 4 days' })
    .click();
  await expect(page.getByRole('radio')).toHaveText(['10', '14', '21', '28']);
  await page.getByRole('button', { name: 'Close' }).click();

  await page
    .getByRole('button', { name: 'May 2026: 6 visits on 6 days' })
    .click();
  await expect(page.getByRole('radio')).toHaveText([
    '2',
    '9',
    '13',
    '18',
    '23',
    '30',
  ]);
});

test('a tap on the heatmap opens the nearest visit day', async ({ page }) => {
  const may = page.getByRole('button', { name: /^May 2026:/ });
  const bottomRight = await may.evaluate(element => ({
    x: element.clientWidth - 8,
    y: element.clientHeight - 4,
  }));

  // That corner of May is next to Saturday the 30th.
  await may.click({ position: bottomRight });

  await expect(page.getByRole('radio', { checked: true })).toHaveText('30');
  await expect(page.getByRole('button', { name: /^Basilico/ })).toBeVisible();
});

test('Share sends the current recap card as a 1080 by 1920 image', async ({
  phone,
  page,
}) => {
  await page.getByRole('button', { name: 'Your 2026 recap' }).click();
  await page.getByRole('button', { name: 'Next card' }).click();

  await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share' }).click(),
  ]);

  const [image] = (await phone.getSharedFiles()).map(({ buffer }) =>
    PNG.sync.read(buffer),
  );
  expect([image?.width, image?.height]).toEqual([1080, 1920]);
  // Of the six cards, only "New places" is green.
  const [red = 0, green = 0, blue = 0] = image?.data ?? [];
  expect(green).toBeGreaterThan(Math.max(red, blue));
});
