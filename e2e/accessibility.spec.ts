import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../src/theme/tokens';
import { declareSceneTests } from './screenshots/catalogue';
import { waitUntilSettled } from './screenshots/waitUntilSettled';
import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join();

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each analysis, in order to support iframes.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden="true"]'))
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

test.describe('no serious axe violation and no target under 44 dp', () => {
  test.slow();

  declareSceneTests(async ({ page, stateName }) => {
    await waitUntilSettled(page);

    expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
    expect.soft(await findSmallTargets(page), stateName).toEqual([]);
  });
});
