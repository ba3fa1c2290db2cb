import { Base64 } from 'js-base64';

/** html2canvas, which view-shot uses in a browser, skips an element with this attribute. */
const IGNORE_ATTRIBUTE = 'data-html2canvas-ignore';

/** html2canvas ignores `object-fit: cover`, so `image` is enlarged until its frame crops it. */
async function coverFrame(image: HTMLImageElement): Promise<void> {
  await image.decode();
  const { offsetWidth, offsetHeight, naturalWidth, naturalHeight } = image;
  const scale = Math.max(
    offsetWidth / naturalWidth,
    offsetHeight / naturalHeight,
  );
  const width = naturalWidth * scale;
  const height = naturalHeight * scale;
  Object.assign(image.style, {
    width: `${width}px`,
    height: `${height}px`,
    left: `${(offsetWidth - width) / 2}px`,
    top: `${(offsetHeight - height) / 2}px`,
  });
}

/**
 * Renders `element` as a PNG of `size` pixels. view-shot would upscale a screen-sized
 * bitmap, so it captures an enlarged copy that sits behind the page.
 */
export async function captureElement(
  element: HTMLElement,
  size: { width: number; height: number },
): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.transformOrigin = 'top left';
  copy.style.transform = `scale(${size.width / element.offsetWidth})`;
  const container = document.createElement('div');
  container.inert = true;
  container.style.cssText = `position: fixed; top: 0; left: 0; z-index: -1; width: ${size.width}px; height: ${size.height}px`;
  container.append(copy);

  const pageElements = Array.from(document.body.children);
  pageElements.forEach(child => child.setAttribute(IGNORE_ATTRIBUTE, ''));
  document.body.append(container);
  try {
    await Promise.all(Array.from(copy.querySelectorAll('img'), coverFrame));
    const base64 = await captureRef(
      { current: container },
      { ...size, format: 'png', result: 'base64' },
    );
    return Base64.toUint8Array(base64);
  } finally {
    container.remove();
    pageElements.forEach(child => child.removeAttribute(IGNORE_ATTRIBUTE));
  }
}
