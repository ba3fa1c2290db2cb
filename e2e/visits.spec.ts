import type { Page } from '@playwright/test';
import { DEFAULT_COORDINATES } from '../dev/fakes/geolocation';
import { expect, test } from './support/fixtures';
import { createPhotos } from './support/photos';
import { getButton } from './support/steps';

/** 220 m north of the device. */
const NEARBY = { ...DEFAULT_COORDINATES, lat: DEFAULT_COORDINATES.lat + 0.002 };
const NEARBY_DIARY = {
  rankedPlaces: [{ name: 'Noodle Almanac', location: NEARBY }],
};

async function addPerson(page: Page, name: string) {
  await getButton(page, 'Add a person').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Add').click();
}

test('a visit to a nearby Been place is saved in two taps', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: NEARBY_DIARY });

  await getButton(page, 'Log a visit').click();
  await getButton(page, 'Save visit').click();

  await expect(
    page.getByRole('heading', { name: 'Noodle Almanac' }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Visits (1)' })).toBeVisible();
});

test('check 5: the 4th photo is blocked on the free tier, with the Pro prompt', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: NEARBY_DIARY });
  await getButton(page, 'Log a visit').click();
  await phone.chooseFiles(getButton(page, 'Add photos'), createPhotos(3));
  await expect(page.getByText('3 of 3')).toBeVisible();

  await getButton(page, 'Add photos').click();

  await expect(page.getByText('Add more photos with Pro')).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getButton(page, /^Remove photo/)).toHaveCount(3);
});

test('check 6: a first visit makes a Want place Been, and either companion finds it', async ({
  phone,
  page,
}) => {
  await phone.launch({
    diary: {
      places: [
        { name: 'Quiet Kettle', location: NEARBY },
        {
          name: 'Fig & Tinder',
          location: { ...NEARBY, lng: NEARBY.lng + 0.004 },
        },
      ],
      settings: { mapCamera: { center: NEARBY, zoom: 15 } },
    },
  });
  await expect(getButton(page, 'Fig & Tinder, Want')).toBeVisible();

  await getButton(page, 'Log a visit').click();
  await addPerson(page, 'Maya');
  await addPerson(page, 'Theo');
  await page.getByLabel('Spent').fill('25.00');
  await getButton(page, 'Save visit').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /\$25\.00 · Maya · Theo$/)).toBeVisible();
  await getButton(page, 'Back').click();
  for (const name of ['Maya', 'Theo']) {
    await getButton(page, 'Person').click();
    await page.getByRole('checkbox', { name }).click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Fig & Tinder, Want')).toBeHidden();
    await expect(getButton(page, 'Quiet Kettle, Been')).toBeVisible();
    await getButton(page, 'Clear filters').click();
  }
});

test('a place added from the picker takes the typed visit and is ranked', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: NEARBY_DIARY });
  await getButton(page, 'Log a visit').click();
  await page.getByLabel('Note').fill('Window table');

  await getButton(page, /^Change place/).click();
  await page
    .getByRole('searchbox', { name: 'Search your places' })
    .fill('Quiet Kettle');
  await getButton(page, 'Add a new place').click();
  await getButton(page, 'Confirm pin').click();
  await getButton(page, 'Save place').click();
  await getButton(page, 'Save visit').click();
  await getButton(page, 'Too close to call').click();
  await getButton(page, 'Done').click();

  await expect(
    page.getByRole('heading', { name: 'Quiet Kettle' }),
  ).toBeVisible();
  await expect(page.getByText('Window table')).toBeVisible();
});

test.describe('when the time zone changes', () => {
  // Chromium allows one override at a time, so the test's own replaces the default.
  test.use({ timezoneId: '' });

  test('a visit logged at 23:30 on 31 December keeps its date', async ({
    phone,
    page,
  }) => {
    const session = await page.context().newCDPSession(page);
    const setTimeZone = (timezoneId: string) =>
      session.send('Emulation.setTimezoneOverride', { timezoneId });
    await setTimeZone('America/Chicago');
    await phone.launch({
      diary: NEARBY_DIARY,
      device: { fixedTime: '2026-12-31T23:30:00-06:00' },
    });
    await getButton(page, 'Log a visit').click();
    await getButton(page, 'Save visit').click();
    await expect(page.getByRole('tab', { name: 'Visits (1)' })).toBeVisible();

    await setTimeZone('Asia/Tokyo');
    await phone.updateDevice({ fixedTime: '2027-01-05T12:00:00+09:00' });
    await phone.restartApp();
    await getButton(page, 'Noodle Almanac, Been').click();
    await getButton(page, 'Details').click();
    await getButton(page, 'Thu 31 December 2026').click();

    expect(await page.evaluate('new Date().getTimezoneOffset()')).toBe(-540);
    await expect(page.getByText('Thu 31 Dec 2026, 11:30 pm')).toBeVisible();
  });
});

test('a visit logged from a place returns to that place, which is open only once', async ({
  phone,
  page,
}) => {
  await phone.launch({ diary: NEARBY_DIARY });
  await getButton(page, 'Noodle Almanac, Been').click();
  await getButton(page, 'Details').click();
  await getButton(page, 'Log visit').click();
  await page.getByLabel('Note').fill('Window table');

  await getButton(page, 'Save visit').click();
  await expect(page.getByRole('tab', { name: 'Visits (1)' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
