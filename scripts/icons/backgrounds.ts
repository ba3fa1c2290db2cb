import { ARTWORK_SIZE, drawVerticalGradient } from './mark';

/** Backgrounds extend this far past each edge, because Android layers are 108 dp for a 72 dp icon. */
export const BACKGROUND_BLEED = ARTWORK_SIZE / 4;

const FULL_SIZE = ARTWORK_SIZE + 2 * BACKGROUND_BLEED;
const FULL_RECT = `x="${-BACKGROUND_BLEED}" y="${-BACKGROUND_BLEED}" width="${FULL_SIZE}" height="${FULL_SIZE}"`;

function drawGradient(topColor: string, bottomColor: string): string {
  return `${drawVerticalGradient('ground', [topColor, bottomColor])}
    <rect ${FULL_RECT} fill="url(#ground)"/>`;
}

export function drawStreetMap(): string {
  return `${drawGradient('#2E97FF', '#004FC4')}
    <g fill="none" stroke="white" opacity="0.11" transform="rotate(-16 512 512)">
      <path stroke-width="52" d="M-500 760H1524M130-500V1524"/>
      <path stroke-width="24" d="M-500 190H1524M860-500V1524M860 470H1524M130 1000H1524M-500 470H130M470-500V190"/>
    </g>`;
}

export function drawNightSky(): string {
  const stars = [
    { x: 190, y: 222, scale: 1.2 },
    { x: 852, y: 270, scale: 0.8 },
    { x: 806, y: 752, scale: 1.5 },
    { x: 200, y: 760, scale: 0.8 },
    { x: 735, y: 135, scale: 0.45 },
    { x: 100, y: 560, scale: 0.45 },
    { x: 930, y: 560, scale: 0.4 },
    { x: 320, y: 900, scale: 0.4 },
  ].map(
    ({ x, y, scale }) =>
      `<path d="M0-36Q5-5 36 0Q5 5 0 36Q-5 5-36 0Q-5-5 0-36z" transform="translate(${x} ${y}) scale(${scale})"/>`,
  );
  return `${drawGradient('#252B63', '#03040F')}<g fill="#FBE7B2">${stars.join('')}</g>`;
}

export function drawGingham(): string {
  return `<pattern id="check" x="-73" y="-73" width="260" height="260" patternUnits="userSpaceOnUse">
      <g fill="#E5352B" fill-opacity="0.3"><rect width="130" height="260"/><rect width="260" height="130"/></g>
    </pattern>
    ${drawGradient('#FFFAF2', '#FFEFE0')}
    <rect ${FULL_RECT} fill="url(#check)"/>`;
}

export function drawBasilLeaves(): string {
  const leaves = [
    { angle: -38, scale: 1.5, color: '#23955A' },
    { angle: 38, scale: 1.5, color: '#23955A' },
    { angle: -72, scale: 1, color: '#58C46F' },
    { angle: 72, scale: 1, color: '#58C46F' },
  ].map(
    ({ angle, scale, color }) =>
      `<g transform="translate(512 862) rotate(${angle}) scale(${scale})">
        <path d="M0 0C-130-70-140-280 0-450C140-280 130-70 0 0z" fill="${color}"/>
        <path d="M0 0V-370M0-130l-56-66M0-130l56-66M0-230l-44-56M0-230l44-56" fill="none"
          stroke="#07502F" stroke-opacity="0.35" stroke-width="8" stroke-linecap="round"/>
      </g>`,
  );
  return `${drawGradient('#0F7444', '#04361F')}${leaves.join('')}`;
}

export function drawSunburst(): string {
  const rayCount = 14;
  const rays = Array.from(
    { length: rayCount },
    (_, index) =>
      `<path d="M0 0l-148-1300h296z" transform="translate(512 444) rotate(${(index * 360) / rayCount})"/>`,
  );
  return `${drawGradient('#FFD23F', '#F78A00')}<g fill="white" opacity="0.2">${rays.join('')}</g>`;
}
