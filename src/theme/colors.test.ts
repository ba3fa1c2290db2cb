import { THEME_NAMES } from '../domain/appearance';
import { AVATAR_COLORS, getColors, TONES, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function isReadable(foreground: string, fill: string): boolean {
  const luminances = [getLuminance(foreground), getLuminance(fill)];
  const contrast =
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  return contrast >= MIN_TEXT_CONTRAST;
}

const PAGE_FILLS = ['background', 'card', 'surface'] as const;

const TEXT_PAIRS: (readonly [foreground: ColorName, fill: ColorName])[] = [
  ...Object.values(TONES).flatMap(({ foreground, fill }) => [
    [foreground, fill] as const,
    ['text', fill] as const,
    ['muted', fill] as const,
    ...PAGE_FILLS.map(pageFill => [foreground, pageFill] as const),
  ]),
  ...PAGE_FILLS.map(pageFill => ['muted', pageFill] as const),
  ['text', 'raised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onInverse', 'inverse'],
];

describe.each(['light', 'dark'] as const)('%s scheme', scheme => {
  it.each(THEME_NAMES)('keeps text at 4.5:1 in the %s theme', themeName => {
    const colors = getColors(themeName, scheme);

    const unreadablePairs = TEXT_PAIRS.filter(
      ([foreground, fill]) => !isReadable(colors[foreground], colors[fill]),
    );

    expect(unreadablePairs).toEqual([]);
  });

  it('keeps initials at 4.5:1 on every avatar colour', () => {
    const { onMedia } = getColors('classic', scheme);

    expect(AVATAR_COLORS.filter(fill => !isReadable(onMedia, fill))).toEqual(
      [],
    );
  });
});
