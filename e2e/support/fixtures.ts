import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './phone';
import { collectProblems } from './problems';

export { expect };

interface Fixtures {
  phone: Phone;
  /** Another device, with its own storage. */
  secondPhone: Phone;
}

/** A test that uses a phone fails on any console error or warning and on any remote request. */
export const test = baseTest.extend<Fixtures>({
  async phone({ page }, runTest) {
    const problems = collectProblems(page.context());
    await runTest(new Phone(page));
    expect(problems).toEqual([]);
  },

  async secondPhone({ browser }, runTest) {
    const context = await browser.newContext();
    const problems = collectProblems(context);
    await runTest(new Phone(await context.newPage()));
    await context.close();
    expect(problems).toEqual([]);
  },
});
