import { expect, test } from './support/fixtures';
import { openSettings, pressButtons } from './support/steps';

test('check 12: Restore unlocks Pro themes after a reinstall', async ({
  phone,
  page,
}) => {
  const plumTheme = page.getByRole('radio', { name: 'Plum theme' });
  await phone.launch({ diary: {} });
  await openSettings(page);
  await pressButtons(page, /^Platemark Pro/);
  await pressButtons(page, 'Subscribe for $19.99 a year');
  await expect(
    page.getByRole('heading', { name: 'Welcome to Pro' }),
  ).toBeVisible();

  // With a reachable store, the launch itself would restore the purchase.
  await phone.updateDevice({ billingMode: 'unreachable' });
  await phone.reinstallApp();
  await pressButtons(page, 'Skip');
  await pressButtons(page, 'Continue');
  await openSettings(page);
  await pressButtons(page, /^Appearance/);
  await expect(plumTheme).toHaveAccessibleName('Plum theme, needs Pro');
  await pressButtons(page, 'Back');

  await phone.updateDevice({ billingMode: 'succeed' });
  await pressButtons(page, 'Restore purchases');
  await expect(page.getByText('You’re on the yearly plan.')).toBeVisible();
  await pressButtons(page, /^Appearance/);
  await plumTheme.click();

  await expect(plumTheme).toBeChecked();
});
