import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../domain/place';
import { formatPlaceSummary, joinDetails } from '../i18n/placeFormatters';
import { useDialogs } from './useDialogs';

type DuplicateChoice = 'merge' | 'keepBoth';

/** Returns a function that asks what to do with a duplicate of `existing`. Null means dismissed. */
export function useDuplicatePrompt(): (
  existing: Place,
) => Promise<DuplicateChoice | null> {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  return useCallback(
    (existing: Place) =>
      dialogs.choose<DuplicateChoice>({
        title: t('duplicates.title', { name: existing.name }),
        message: t('duplicates.message', {
          summary: joinDetails([
            t(`common.status.${existing.status}`),
            formatPlaceSummary(existing),
          ]),
        }),
        choices: [
          { value: 'merge', label: t('duplicates.merge') },
          { value: 'keepBoth', label: t('duplicates.keepBoth') },
        ],
      }),
    [dialogs, t],
  );
}
