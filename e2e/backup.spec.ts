import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { openSettings } from './support/steps';

async function openBackupScreen(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: /^Backup and export/ }).click();
}

test('a backup replaces the diary on another phone', async ({
  phone,
  page,
  secondPhone,
}) => {
  await phone.launch({
    diary: {
      rankedPlaces: [
        {
          name: 'Fig & Tinder',
          visits: [{ date: '2026-05-09T19:30:00-05:00', photos: ['pasta'] }],
        },
        { name: 'Кафе Ёлка' },
      ],
      proPlan: 'yearly',
    },
  });
  await openBackupScreen(page);
  await page.getByRole('button', { name: 'Back up now' }).click();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Today, ').last()).toBeVisible();

  const secondPage = secondPhone.page;
  await secondPhone.launch({
    diary: { rankedPlaces: [{ name: 'Quiet Kettle' }], proPlan: 'yearly' },
  });
  await openBackupScreen(secondPage);
  await secondPhone.chooseFiles(
    secondPage.getByRole('button', { name: 'Choose a backup file' }),
    await phone.getSharedFiles(),
  );
  await expect(secondPage.getByText(/^Backup made: Today/)).toBeVisible();
  await expect(
    secondPage.getByRole('group', { name: 'Places: 1 now, 2 in the backup' }),
  ).toBeVisible();
  await secondPage.getByRole('button', { name: 'Replace diary' }).click();
  await expect(secondPage.getByText('Diary restored')).toBeVisible();

  await secondPhone.restartApp();
  await secondPage.getByRole('tab', { name: 'Diary' }).click();
  const rankedRows = secondPage.getByRole('button', { name: /, Number \d/ });
  await expect(rankedRows).toHaveText([/Fig & Tinder/, /Кафе Ёлка/]);
  await expect(rankedRows.first().locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
