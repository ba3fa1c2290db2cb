import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Diary' }).click();
  await pressButton(page, 'Settings');
}

test('check 12: Restore unlocks Pro themes after a reinstall', async ({
  phone,
  page,
}) => {
  const plumTheme = page.getByRole('radio', { name: 'Plum theme' });
  await phone.launch({ diary: {} });
  await openSettings(page);
  await pressButton(page, /^Platemark Pro/);
  await pressButton(page, 'Subscribe for $19.99 a year');
  await expect(
    page.getByRole('heading', { name: 'Welcome to Pro' }),
  ).toBeVisible();

  // With a reachable store, the launch itself would restore the purchase.
  await phone.updateDevice({ billingMode: 'unreachable' });
  await phone.reinstallApp();
  await pressButton(page, 'Skip');
  await pressButton(page, 'Continue');
  await openSettings(page);
  await pressButton(page, /^Appearance/);
  await expect(plumTheme).toHaveAccessibleName('Plum theme, needs Pro');
  await pressButton(page, 'Back');

  await phone.updateDevice({ billingMode: 'succeed' });
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('You’re on the yearly plan.')).toBeVisible();
  await pressButton(page, /^Appearance/);
  await plumTheme.click();

  await expect(plumTheme).toBeChecked();
});
