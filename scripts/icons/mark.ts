/** All artwork uses one coordinate system: a square of this size, with the mark at its centre. */
export const ARTWORK_SIZE = 1024;

interface MarkPalette {
  /** The top and bottom colours of the pin, whose head is the rim of the plate. */
  pin: readonly [string, string];
  rimLine: string;
  /** The top and bottom colours of the centre of the plate. */
  well: readonly [string, string];
  cutlery: string;
}

const PLATE_CENTER = 'cx="512" cy="444"';
const RIM_LINE_RADIUS = 246;
const WELL_RADIUS = 208;

const PIN_PATH =
  'M512 152a292 292 0 0 1 292 292c0 156-134 304-258 422a49 49 0 0 1-68 0C354 748 220 600 220 444a292 292 0 0 1 292-292z';
const FORK_PATH =
  'M394 324a12 12 0 0 1 24 0v62a8 8 0 0 0 16 0v-62a12 12 0 0 1 24 0v62a8 8 0 0 0 16 0v-62a12 12 0 0 1 24 0v78c0 24-14 40-29 47-5 2-7 6-7 11l4 98a20 20 0 0 1-40 0l4-98c0-5-2-9-7-11-15-7-29-23-29-47z';
const KNIFE_PATH =
  'M562 324c0-11 10-15 19-9 28 21 41 70 41 126 0 15-8 23-19 25-6 1-9 4-9 10l4 82a20 20 0 0 1-40 0z';
const CUTLERY = `<g transform="translate(4 0)"><path d="${FORK_PATH}"/><path d="${KNIFE_PATH}"/></g>`;

export function drawVerticalGradient(
  id: string,
  [topColor, bottomColor]: readonly [string, string],
): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

/** Draws a map pin whose head is a plate with a fork and a knife. */
export function drawMark(palette: MarkPalette): string {
  return `${drawVerticalGradient('pin', palette.pin)}
    ${drawVerticalGradient('well', palette.well)}
    <path d="${PIN_PATH}" fill="url(#pin)"/>
    <circle ${PLATE_CENTER} r="${RIM_LINE_RADIUS}" fill="none" stroke="${palette.rimLine}" stroke-width="10"/>
    <circle ${PLATE_CENTER} r="${WELL_RADIUS}" fill="url(#well)"/>
    <g fill="${palette.cutlery}">${CUTLERY}</g>`;
}

export function drawMarkShadow(color: string): string {
  return `<filter id="blur" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="22"/></filter>
    <path d="${PIN_PATH}" transform="translate(0 22)" fill="${color}" opacity="0.42" filter="url(#blur)"/>`;
}

/** Draws the mark in one colour for themed icons, where only the alpha channel counts. */
export function drawMonochromeMark(): string {
  return `<mask id="plate">
      <path d="${PIN_PATH}" fill="white"/>
      <circle ${PLATE_CENTER} r="${WELL_RADIUS}" fill="black"/>
    </mask>
    <path d="${PIN_PATH}" mask="url(#plate)"/>
    ${CUTLERY}`;
}
