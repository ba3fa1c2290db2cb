import type { Media } from '../../../domain/visit';
import { i18n } from '../../../i18n/i18n';

/** The warning that names what is deleted with a place, such as "3 visits and 7 photos". */
export function describeDeletion(
  visits: readonly { media: readonly Pick<Media, 'kind'>[] }[],
): string {
  const media = visits.flatMap(visit => visit.media);
  const photoCount = media.filter(item => item.kind === 'photo').length;
  const counts = [
    ['common.visitCount', visits.length],
    ['common.photoCount', photoCount],
    ['common.videoCount', media.length - photoCount],
  ] as const;
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => i18n.t(key, { count }));
  const last = parts.pop();
  if (last === undefined) {
    return i18n.t('placeDetail.delete.message');
  }
  const contents =
    parts.length === 0
      ? last
      : i18n.t('placeDetail.delete.contentsPair', {
          leading: parts.join(', '),
          last,
        });
  return i18n.t('placeDetail.delete.messageWithContents', { contents });
}
