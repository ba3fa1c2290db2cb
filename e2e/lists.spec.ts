import type { Page } from '@playwright/test';
import type { DiarySeed } from '../dev/sampleDiary/diarySeed';
import { expect, test } from './support/fixtures';

const PLACE_NAMES = ['Fig & Tinder', 'Kumo Counter', 'Café Ñandú'];
const DIARY: DiarySeed = {
  rankedPlaces: PLACE_NAMES.map(name => ({ name })),
  lists: [{ name: 'Date night', placeNames: PLACE_NAMES }],
};
const LONG_PRESS_DURATION_MS = 900;

async function openDateNight(page: Page) {
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByRole('button', { name: /^Date night,/ }).click();
}

function getPlaceRows(page: Page) {
  return page.getByRole('button', {
    name: /^(Fig & Tinder|Kumo Counter|Café Ñandú), Restaurant/,
  });
}

test('check 9: a shared list imports on a second device as Want places', async ({
  phone,
  page,
  secondPhone,
}) => {
  await phone.launch({ diary: DIARY });
  await openDateNight(page);
  await page.getByRole('button', { name: 'Share as link' }).click();
  await expect.poll(() => phone.getSharedTexts()).toHaveLength(1);
  const [message = ''] = await phone.getSharedTexts();

  await secondPhone.install({ diary: {} });
  await secondPhone.openLink(message.slice(message.indexOf('platemark://')));

  const friendPage = secondPhone.page;
  const preview = friendPage.getByRole('list', { name: 'Places in this list' });
  await expect(preview.getByRole('listitem')).toContainText(PLACE_NAMES);

  await friendPage.getByRole('button', { name: 'Import 3 places' }).click();

  await expect(getPlaceRows(friendPage)).toContainText(PLACE_NAMES);
  await expect(
    getPlaceRows(friendPage).filter({ hasText: 'Want' }),
  ).toHaveCount(3);
});

test('a dragged place keeps its new index after a restart', async ({
  phone,
  page,
}) => {
  const expectedNames = ['Kumo Counter', 'Café Ñandú', 'Fig & Tinder'];
  await phone.launch({ diary: DIARY });
  await openDateNight(page);
  const rows = getPlaceRows(page);

  await rows.first().hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  const target = await rows.last().boundingBox();
  if (!target) {
    throw new Error('The last row is not visible.');
  }
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height * 0.75,
    { steps: 10 },
  );
  await page.mouse.up();
  await expect(rows).toContainText(expectedNames);

  await phone.restartApp();
  await openDateNight(page);

  await expect(rows).toContainText(expectedNames);
});
