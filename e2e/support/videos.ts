import type { Page } from '@playwright/test';

const DURATION_MS = 2000;

/** Records a short WebM video in the browser for `Phone.chooseFiles`. */
export async function createVideo(page: Page) {
  const bytes = await page.evaluate(async durationMs => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('The canvas has no 2d context.');
    }
    const recorder = new MediaRecorder(canvas.captureStream());
    const recording = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();
    const endTime = performance.now() + durationMs;
    while (performance.now() < endTime) {
      context.fillStyle = `hsl(${(endTime - performance.now()) / 50} 70% 50%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    const blob = await recording;
    return new Uint8Array(await blob.arrayBuffer());
  }, DURATION_MS);
  return {
    name: 'video.webm',
    mimeType: 'video/webm',
    buffer: Buffer.from(bytes),
  };
}
