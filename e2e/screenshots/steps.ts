import type { Locator, Page } from '@playwright/test';

/** A place name of the maximum length, 80 characters. */
export const LONG_NAME =
  'The Extraordinarily Long-Winded Neighbourhood Trattoria and Natural Wine Library';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the buttons with these accessible names, in order. */
export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function pickOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Lists');
  await pressButtons(page, 'Settings');
}

/** Scrolls until `text` is as near the top of its scroll view as it can be. */
export function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView());
}
