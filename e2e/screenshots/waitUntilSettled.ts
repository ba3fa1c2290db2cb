import type { Page } from '@playwright/test';

/** Counting frames instead of milliseconds keeps the wait valid on a busy machine. */
const IDLE_FRAME_COUNT = 8;
/** A looping animation never becomes idle. */
const MAX_FRAME_COUNT = 90;

/** Resolves once the fonts and images have loaded and the document has stopped changing and scrolling. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    async limits => {
      let idleFrameCount = 0;
      const resetIdleCount = () => {
        idleFrameCount = 0;
      };
      document.addEventListener('scroll', resetIdleCount, { capture: true });
      const observer = new MutationObserver(resetIdleCount);
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      for (
        let frameIndex = 0;
        frameIndex < limits.MAX_FRAME_COUNT &&
        idleFrameCount < limits.IDLE_FRAME_COUNT;
        frameIndex += 1
      ) {
        await new Promise(requestAnimationFrame);
        idleFrameCount += 1;
      }
      observer.disconnect();
      document.removeEventListener('scroll', resetIdleCount, { capture: true });
      await document.fonts.ready;
      await Promise.allSettled(
        [...document.images]
          .filter(image => image.loading !== 'lazy')
          .map(image => image.decode()),
      );
    },
    { IDLE_FRAME_COUNT, MAX_FRAME_COUNT },
  );
}
