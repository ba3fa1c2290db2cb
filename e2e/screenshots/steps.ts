import type { Page } from '@playwright/test';

/** A place name of the maximum length, 80 characters. */
export const LONG_NAME =
  'The Extraordinarily Long-Winded Neighbourhood Trattoria and Natural Wine Library';

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls until `text` is as near the top of its scroll view as it can be. */
export function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView());
}
