import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../src/theme/tokens';
import { declareSceneTests } from './screenshots/catalogue';
import { waitUntilSettled } from './screenshots/waitUntilSettled';
import { expect, test } from './support/fixtures';

const AUDIT_TIMEOUT_MS = 30_000;

/** Reports every failing state of a scene instead of only the first. */
const softExpect = expect.configure({ soft: true });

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
    // This rule is slow, and its impact is only moderate.
    .disableRules('region')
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
          // The platform sets a switch's size, and the label before it is its touch target.
          .map(control => {
            const label =
              control.role === 'switch' &&
              control.parentElement?.previousElementSibling;
            return label instanceof HTMLElement ? label : control;
          })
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

    // Text that fades in after a delay has a low contrast until it has arrived.
    await softExpect
      .poll(() => findSeriousViolations(page), {
        message: stateName,
        timeout: AUDIT_TIMEOUT_MS,
      })
      .toEqual([]);
    softExpect(await findSmallTargets(page), stateName).toEqual([]);
  });
});
