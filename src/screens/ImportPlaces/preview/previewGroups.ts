import type { RowSource } from '../../../domain/importing/types';
import { hasChanges, type ImportEntry } from '../../../domain/planImport';
import { i18n } from '../../../i18n/i18n';
import { joinDetails } from '../../../i18n/placeFormatters';
import type { ImportFile } from '../useImportFile';

export interface SkippedItem {
  title: string;
  reason: string;
  /** Where the user finds the row. */
  source: string;
}

export type PreviewGroup =
  | { id: 'new' | 'unpinned' | 'saved'; items: ImportEntry[] }
  | { id: 'skipped'; items: SkippedItem[] };

function listSkippedItems(file: ImportFile): SkippedItem[] {
  const formatSource = ({ fileName, rowNumber }: RowSource) =>
    joinDetails([
      fileName === file.fileName ? null : fileName,
      rowNumber > 0 ? i18n.t('importPlaces.skipped.row', { rowNumber }) : null,
    ]);
  return [
    ...file.skippedRows.map(row => ({
      title: row.name ?? i18n.t('importPlaces.skipped.unnamed'),
      reason: i18n.t(`importPlaces.skipped.${row.reason}`),
      source: formatSource(row),
    })),
    ...file.skippedDates.map(date => ({
      title: i18n.t('importPlaces.skipped.date', { value: date.value }),
      reason: i18n.t(`importPlaces.skipped.${date.reason}`),
      source: formatSource(date),
    })),
    ...file.entries.flatMap(({ futureVisitDays, draft }) =>
      futureVisitDays.map(value => ({
        title: i18n.t('importPlaces.skipped.date', { value }),
        reason: i18n.t('importPlaces.skipped.futureDate'),
        source: draft.name,
      })),
    ),
  ];
}

/** The groups that are not empty, in the order of their tiles. */
export function createPreviewGroups(file: ImportFile): PreviewGroup[] {
  const newEntries = file.entries.filter(entry => !entry.savedPlace);
  const savedEntries = file.entries
    .filter(entry => entry.savedPlace)
    .sort(
      (first, second) => Number(hasChanges(second)) - Number(hasChanges(first)),
    );
  const groups: PreviewGroup[] = [
    { id: 'new', items: newEntries.filter(entry => entry.draft.location) },
    {
      id: 'unpinned',
      items: newEntries.filter(entry => !entry.draft.location),
    },
    { id: 'saved', items: savedEntries },
    { id: 'skipped', items: listSkippedItems(file) },
  ];
  return groups.filter(group => group.items.length > 0);
}
