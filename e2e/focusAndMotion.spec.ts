import type { Page } from '@playwright/test';
import { DEFAULT_COORDINATES } from '../dev/fakes/geolocation';
import { waitUntilSettled } from './screenshots/waitUntilSettled';
import { expect, test } from './support/fixtures';
import { getButton, openTab, pressButtons } from './support/steps';

const DIARY = {
  rankedPlaces: [{ name: 'Alder', location: DEFAULT_COORDINATES }],
  places: [{ name: 'Birch', status: 'been' as const }],
};

/** Returns a function that lists the inline styles of each element that has since had more than a start and an end value. */
async function observeAnimations(page: Page) {
  const handle = await page.evaluateHandle(() => {
    const stylesByElement = new Map<Node, Set<string>>();
    new MutationObserver(mutations => {
      for (const { target } of mutations) {
        if (target instanceof HTMLElement) {
          const { opacity, transform } = target.style;
          const styles = stylesByElement.get(target) ?? new Set();
          stylesByElement.set(target, styles.add(`${opacity} ${transform}`));
        }
      }
    }).observe(document.body, { attributeFilter: ['style'], subtree: true });
    return stylesByElement;
  });
  return () =>
    handle.evaluate(stylesByElement =>
      [...stylesByElement.values()]
        .filter(styles => styles.size > 2)
        .map(styles => [...styles]),
    );
}

test.describe('keyboard focus', () => {
  test.beforeEach(async ({ phone, page }) => {
    await phone.launch({ diary: DIARY });
    await pressButtons(page, 'Log a visit');
    await getButton(page, /^Change place/).waitFor();
  });

  test('follows the visual order in the visit editor', async ({ page }) => {
    const controlsInVisualOrder = [
      // The form's scroll view, which the arrow keys scroll.
      page.locator('[tabindex="0"]', { has: page.getByLabel('Spent') }),
      getButton(page, /^Change place/),
      getButton(page, /^When/),
      getButton(page, 'Add photos'),
      getButton(page, 'Add a dish'),
      getButton(page, 'Add a person'),
      page.getByLabel('Spent'),
      getButton(page, /^Currency/),
      page.getByLabel('Note'),
      getButton(page, 'Save visit'),
    ];
    await getButton(page, 'Cancel').focus();

    for (const control of controlsInVisualOrder) {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused();
    }
  });

  test('stays inside an open dialog', async ({ page }) => {
    await page.getByLabel('Spent').fill('12');
    await pressButtons(page, 'Cancel');
    await getButton(page, 'Keep editing').waitFor();
    const focusedElement = page.locator(':focus');
    const focusedTexts = new Set<string>();

    for (let pressCount = 0; pressCount < 8; pressCount += 1) {
      await page.keyboard.press('Tab');
      // The browser itself takes the focus once in each cycle.
      for (const text of await focusedElement.allInnerTexts()) {
        focusedTexts.add(text);
      }
    }

    expect(focusedTexts).toEqual(new Set(['Discard', 'Keep editing']));
  });
});

// These need the production build: in development, Reanimated logs a warning about the setting.
test.describe('with Reduce Motion', () => {
  test.beforeEach(async ({ phone, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await phone.launch({ diary: DIARY });
    await openTab(page, 'Diary');
  });

  test('a place is ranked without an animation', async ({ page }) => {
    const getAnimatedStyles = await observeAnimations(page);

    await pressButtons(page, /^1 place to rank/, /^Prefer Birch/);
    await expect(getButton(page, 'Done')).toBeVisible();
    await waitUntilSettled(page);

    expect(await getAnimatedStyles()).toEqual([]);
  });

  test('a sheet opens without an animation', async ({ page }) => {
    await pressButtons(page, /^Alder, Number/);
    const getAnimatedStyles = await observeAnimations(page);

    await pressButtons(page, 'More');
    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
    await waitUntilSettled(page);

    expect(await getAnimatedStyles()).toEqual([]);
  });
});
