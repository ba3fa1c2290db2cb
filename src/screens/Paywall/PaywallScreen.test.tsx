import { act, screen } from '@testing-library/react-native';
import { SLOW_BILLING_LATENCY_MS } from '../../../dev/fakes/billing';
import { advanceTime } from '../../../test/advanceTime';
import { pressButton } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { seedPro } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import type { ProFeature } from '../../domain/entitlement';
import {
  purchasePlan,
  refreshEntitlement,
} from '../../store/actions/entitlement';

const SUBSCRIBE = 'Subscribe for $19.99 a year';
const LIFETIME_WARNING = 'Lifetime doesn’t cancel your subscription';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function openPaywall(feature?: ProFeature) {
  const { user, navigation } = await renderNavigator(diary);
  await act(async () => {
    navigation.navigate('Paywall', { feature });
    await jest.advanceTimersByTimeAsync(0);
  });
  return user;
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

describe('on the free tier', () => {
  it('leads with the feature that opened it', async () => {
    await openPaywall('spending');

    expect(await findHeading('See what you spend')).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    const user = await openPaywall();

    await user.press(
      await screen.findByRole('radio', { name: 'Monthly, $2.99 a month' }),
    );
    await pressButton(user, 'Subscribe for $2.99 a month');

    expect(await findHeading('Welcome to Pro')).toBeOnTheScreen();
    expect(diary.store.getState().entitlement?.product).toBe('monthly');
  });

  it('shows progress until a slow store answers', async () => {
    diary.services.billing.setMode('slow');
    await openPaywall();
    expect(
      screen.getByRole('progressbar', { name: 'Loading prices' }),
    ).toBeOnTheScreen();

    await advanceTime(SLOW_BILLING_LATENCY_MS);

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  });

  it('retries an unreachable store', async () => {
    diary.services.billing.setMode('unreachable');
    const user = await openPaywall();
    await screen.findByText('Can’t reach the App Store');
    diary.services.billing.setMode('succeed');

    await pressButton(user, 'Try again');

    expect(
      await screen.findByRole('button', { name: SUBSCRIBE }),
    ).toBeEnabled();
  });

  it.each([
    ['cancel', 'Purchase cancelled. You weren’t charged.'],
    ['refuse', 'The purchase didn’t go through'],
    ['pending', 'Your purchase is pending'],
    ['unreachable', 'Can’t reach the App Store'],
  ] as const)('explains a purchase in %s mode', async (mode, expectedText) => {
    const user = await openPaywall();
    await screen.findByRole('button', { name: SUBSCRIBE });
    diary.services.billing.setMode(mode);

    await pressButton(user, SUBSCRIBE);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('confirms a pending purchase when it completes', async () => {
    diary.services.billing.setMode('pending');
    await pressButton(await openPaywall(), SUBSCRIBE);

    diary.services.billing.completePendingPurchase();
    await act(() => refreshEntitlement(diary));

    expect(await findHeading('Welcome to Pro')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await pressButton(await openPaywall(), 'Restore purchases');

    expect(await findHeading('Nothing to restore')).toBeOnTheScreen();
  });

  it.each([
    [
      'ios',
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    ],
    ['android', 'https://play.google.com/about/play-terms/'],
  ] as const)('opens the standard terms on %s', async (platform, url) => {
    diary.services.platform = platform;
    const user = await openPaywall();

    await user.press(await screen.findByRole('link', { name: 'Terms of Use' }));

    expect(diary.services.links.getOutgoingLinks()).toEqual([
      { kind: 'url', url },
    ]);
  });

  it('opens the Privacy screen', async () => {
    const user = await openPaywall();

    await user.press(
      await screen.findByRole('link', { name: 'Privacy Policy' }),
    );

    expect(await findHeading('The map comes from Yandex')).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  it('changes the plan', async () => {
    await purchasePlan(diary, 'monthly');

    await pressButton(await openPaywall(), 'Switch to yearly for $19.99');

    expect(await findHeading('Your plan has changed')).toBeOnTheScreen();
  });

  it('warns a subscriber before buying lifetime', async () => {
    await seedPro(diary);

    await pressButton(await openPaywall(), 'Buy Lifetime for $49.99');

    expect(await findHeading(LIFETIME_WARNING)).toBeOnTheScreen();
    expect(diary.store.getState().entitlement?.product).toBe('yearly');
  });

  it('reminds a subscriber to cancel after buying lifetime', async () => {
    await seedPro(diary);
    const user = await openPaywall();

    await pressButton(user, 'Buy Lifetime for $49.99');
    await pressButton(user, 'Continue');

    await findHeading('Your plan has changed');
    expect(screen.getByText(LIFETIME_WARNING)).toBeOnTheScreen();
  });

  it('offers a lifetime owner no plan', async () => {
    await purchasePlan(diary, 'lifetime');

    await openPaywall();

    await findHeading('You have Pro');
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
