import { useCallback, useState } from 'react';
import type { PlaceStatus } from '../../../domain/place';
import {
  DEFAULT_IMPORT_CHOICES,
  type ImportEntry,
} from '../../../domain/planImport';

export function useImportChoices() {
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);

  const setIncluded = useCallback(
    (entries: readonly ImportEntry[], isIncluded: boolean) =>
      setChoices(current => {
        const excludedIndexes = new Set(current.excludedIndexes);
        for (const { index } of entries) {
          if (isIncluded) {
            excludedIndexes.delete(index);
          } else {
            excludedIndexes.add(index);
          }
        }
        return { ...current, excludedIndexes };
      }),
    [],
  );

  const setStatus = useCallback(
    ({ index }: ImportEntry, status: PlaceStatus) =>
      setChoices(current => ({
        ...current,
        statusesByIndex: new Map(current.statusesByIndex).set(index, status),
      })),
    [],
  );

  const setDefaultStatus = (defaultStatus: PlaceStatus) =>
    setChoices(current => ({ ...current, defaultStatus }));

  return { choices, setIncluded, setStatus, setDefaultStatus };
}
