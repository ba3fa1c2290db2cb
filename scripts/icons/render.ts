import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { ARTWORK_SIZE } from './mark';

const PNG_COLOR_TYPE_RGB = 2;

/** Renders an SVG fragment as a square PNG. `margin`, in artwork units, is added on each side. */
export function renderPng(
  fragment: string,
  pixelSize: number,
  margin = 0,
): Buffer {
  const size = ARTWORK_SIZE + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">${fragment}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** App Store Connect rejects an icon that has an alpha channel, even an opaque one. */
export function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}
