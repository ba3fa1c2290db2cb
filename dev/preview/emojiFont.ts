import unicodeRanges from '@fontsource/noto-color-emoji/unicode.json';

// The package's own CSS prefers its WOFF2 subsets, whose SVG glyphs Chromium draws as blanks.
// Its WOFF subsets also carry COLR glyphs.
function createFontFace(subsetKey: string, unicodeRange: string): string {
  const subsetIndex = subsetKey.replace(/\D/g, '');
  const url = new URL(
    `../../node_modules/@fontsource/noto-color-emoji/files/noto-color-emoji-${subsetIndex}-400-normal.woff`,
    import.meta.url,
  );
  return `@font-face {
    font-family: 'Noto Color Emoji';
    src: url('${url.href}');
    unicode-range: ${unicodeRange};
  }`;
}

/** Declares the emoji font, so that emoji do not depend on the host's fonts. */
export function installEmojiFont(): void {
  const style = document.createElement('style');
  style.textContent = Object.entries(unicodeRanges)
    .map(([subsetKey, unicodeRange]) => createFontFace(subsetKey, unicodeRange))
    .join('\n');
  document.head.append(style);
}
