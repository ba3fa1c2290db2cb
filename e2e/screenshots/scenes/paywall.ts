import type { Page } from '@playwright/test';
import { openSettings, pickOption, pressButtons } from '../../support/steps';
import type { Scenes } from '../scene';
import { scrollToText, waitForText } from '../steps';

async function openPaywall(page: Page): Promise<void> {
  await openSettings(page);
  await pressButtons(page, /^Platemark Pro/);
}

export const paywallScenes: Scenes = {
  async 'each outcome of a purchase'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openPaywall(page);
    await waitForText(page, '$19.99');
    await recordState('offer');
    await recordState('benefits', { topText: 'Everything in Pro' });
    await scrollToText(page, 'Savour every meal');
    await phone.updateDevice({ billingMode: 'refuse' });
    await pressButtons(page, /^Subscribe/);
    await waitForText(page, 'The purchase didn’t go through');
    await recordState('refused');
    await pressButtons(page, 'OK', 'Restore purchases');
    await waitForText(page, 'Nothing to restore');
    await recordState('nothing-to-restore');
    await phone.updateDevice({ billingMode: 'cancel' });
    await pressButtons(page, 'OK', /^Subscribe/);
    await waitForText(page, 'Purchase cancelled');
    await recordState('cancelled');
    await phone.updateDevice({ billingMode: 'pending' });
    await pressButtons(page, /^Subscribe/);
    await waitForText(page, 'Your purchase is pending');
    await recordState('pending');
    await phone.completePendingPurchase();
    await waitForText(page, 'Welcome to Pro');
    await recordState('success');
  },

  async 'an unreachable store'({ phone, page, recordState }) {
    await phone.launch({ diary: {}, device: { billingMode: 'unreachable' } });
    await openPaywall(page);
    await waitForText(page, 'Can’t reach the App Store');
    await recordState('unreachable');
    await phone.updateDevice({ billingMode: 'slow' });
    await pressButtons(page, 'Try again');
    await recordState('loading');
  },

  async 'a locked feature'({ phone, page, recordState }) {
    await phone.launch({ diary: {} });
    await openSettings(page);
    await pressButtons(page, /^Appearance/);
    await pickOption(page, /^Plum theme/);
    await waitForText(page, '$19.99');
    await recordState('themes');
    await pressButtons(page, 'Close');
    await pickOption(page, /^Basil icon/);
    await waitForText(page, '$19.99');
    await recordState('icons');
  },

  async 'a subscriber'({ phone, page, recordState }) {
    await phone.launch({ diary: { proPlan: 'monthly' } });
    await openPaywall(page);
    await waitForText(page, '$19.99');
    await recordState('subscriber');
    await pickOption(page, /^Lifetime/);
    await pressButtons(page, /^Buy Lifetime/);
    await recordState('lifetime-warning');
    await pressButtons(page, 'Continue');
    await waitForText(page, 'Your plan has changed');
    await recordState('plan-changed');
    await pressButtons(page, 'Done', /^Platemark Pro/);
    await recordState('lifetime');
  },
};
