import type { PlaceDraft } from './place';

/** Also encodes parentheses, which delimit a label in a `geo:` URI and which `encodeURIComponent` keeps. */
export function encodeGeoUriText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** The link that looks `place` up by name in the device's maps app. */
export function getMapsSearchUrl(
  { name, areaName }: Pick<PlaceDraft, 'name' | 'areaName'>,
  platform: 'ios' | 'android',
): string {
  const query = [name, areaName].filter(Boolean).join(', ');
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${encodeURIComponent(query)}`
    : `geo:0,0?q=${encodeGeoUriText(query)}`;
}
