import type { PlaceDraft } from './place';

/** The link that looks `place` up by name in the device's maps app. */
export function getMapsSearchUrl(
  { name, areaName }: Pick<PlaceDraft, 'name' | 'areaName'>,
  platform: 'ios' | 'android',
): string {
  const query = encodeURIComponent([name, areaName].filter(Boolean).join(', '));
  if (platform === 'ios') {
    return `https://maps.apple.com/?q=${query}`;
  }
  // A `geo:` URI reads parentheses as a label, and `encodeURIComponent` leaves them as they are.
  return `geo:0,0?q=${query.replaceAll('(', '%28').replaceAll(')', '%29')}`;
}
