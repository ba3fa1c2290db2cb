import type { PlaceRecord } from '../../../domain/place';
import type { ImportEntry } from '../../../domain/planImport';
import { i18n } from '../../../i18n/i18n';
import { joinDetails, joinWithCommas } from '../../../i18n/placeFormatters';

function formatVisitCount({ newVisitDays }: ImportEntry): string | null {
  const count = newVisitDays.length;
  return count > 0 ? i18n.t('common.visitCount', { count }) : null;
}

function describeAdditions(entry: ImportEntry, saved: PlaceRecord): string {
  const { draft, newListNames, hasNewDetails } = entry;
  const count = newListNames.length;
  const additions = joinWithCommas([
    formatVisitCount(entry),
    count > 0 && i18n.t('importPlaces.preview.listCount', { count }),
    draft.location && !saved.location && i18n.t('importPlaces.preview.newPin'),
    draft.note !== saved.note && i18n.t('importPlaces.preview.newNote'),
  ]);
  const description = joinDetails([
    additions && i18n.t('importPlaces.preview.gains', { additions }),
    draft.status === saved.status
      ? null
      : i18n.t('importPlaces.preview.becomesBeen'),
  ]);
  return (
    description ||
    i18n.t(`importPlaces.preview.${hasNewDetails ? 'newDetails' : 'upToDate'}`)
  );
}

/** The line below an entry's name: what a new place is, or what a saved one gains. */
export function describeEntry(entry: ImportEntry): string {
  const { draft, place, savedPlace } = entry;
  if (savedPlace) {
    return describeAdditions(entry, savedPlace);
  }
  return joinDetails([
    draft.cuisines[0] ?? i18n.t(`common.category.${draft.category}`),
    formatVisitCount(entry),
    place.address ?? draft.areaName ?? entry.newListNames[0],
  ]);
}
