import type { Page } from '@playwright/test';
import type { VisitSeed } from '../dev/sampleDiary/diarySeed';
import { expect, test } from './support/fixtures';

const OLDER_VISITS: VisitSeed[] = Array.from({ length: 60 }, (_, index) => ({
  date: '2026-04-09T19:30:00-05:00',
  note: `Older visit ${index}`,
}));

async function dragPointer(page: Page, deltaX: number, deltaY: number) {
  await page.mouse.move(300, 350);
  await page.mouse.down();
  await page.mouse.move(300 + deltaX, 350 + deltaY, { steps: 80 });
  await page.mouse.up();
}

test.beforeEach(async ({ phone, page }) => {
  await phone.launch({
    diary: {
      rankedPlaces: [
        {
          name: 'Osteria',
          visits: [
            { date: '2026-05-09T19:30:00-05:00', photos: ['pasta', 'pasta'] },
            ...OLDER_VISITS,
          ],
        },
      ],
    },
  });
  await page.getByRole('tab', { name: 'Diary' }).click();
  await page.getByRole('button', { name: /^Osteria/ }).click();
});

test('the tabs stay in view while the timeline scrolls', async ({ page }) => {
  await page.getByRole('tab', { name: 'Visits (61)' }).hover();

  await page.mouse.wheel(0, 2000);

  await expect(
    page.getByRole('heading', { name: 'Osteria' }),
  ).not.toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Dishes' })).toBeInViewport();
});

test.describe('media viewer', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
    await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
  });

  test('a swipe to the left shows the next photo', async ({ page }) => {
    await dragPointer(page, -280, 0);

    await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  });

  test('a double tap zooms in', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'Photo 1 of 2' });
    const getPhotoWidth = async () => (await photo.boundingBox())?.width ?? 0;
    const initialWidth = await getPhotoWidth();

    await page.mouse.dblclick(200, 420);

    await expect.poll(getPhotoWidth).toBeGreaterThan(initialWidth * 2);
  });

  test('a swipe down returns to the place', async ({ page }) => {
    const heading = page.getByRole('heading', { name: 'Osteria' });

    // The gallery takes a drag's direction from its initial velocity, which is 0 if the browser delays the pointer events.
    await expect(async () => {
      await dragPointer(page, 0, 300);
      await expect(heading).toBeVisible({ timeout: 2000 });
    }).toPass();
  });
});
