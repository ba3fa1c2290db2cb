import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import type { Visit } from '../../domain/visit';
import type { Diary } from '../../store/diary';
import { getVisit } from '../../store/queries/visits';
import { useVisitQuery } from '../../store/useVisitQuery';
import { VisitForm } from './VisitForm';

interface StoredVisitFormProps {
  visitId: string;
}

/** Loads a visit into the form. Later results of the query are ignored, so that they never reset the input. */
export function StoredVisitForm({ visitId }: StoredVisitFormProps) {
  const { t } = useTranslation();
  const result = useVisitQuery(
    useCallback((diary: Diary) => getVisit(diary, visitId), [visitId]),
  );
  const [visit, setVisit] = useState<Visit | null>(null);
  if (visit) {
    return <VisitForm visit={visit} />;
  }
  if (result.status === 'success' && result.data) {
    setVisit(result.data);
  }

  return (
    <Screen
      header={
        <NavigationHeader leading="cancel" title={t('visitEditor.editTitle')} />
      }
    >
      {result.status === 'loading' && <LoadingState />}
      {result.status === 'error' && <ErrorState onRetry={result.retry} />}
      {result.status === 'success' && (
        <EmptyState
          title={t('visitEditor.missing.title')}
          message={t('visitEditor.missing.message')}
        />
      )}
    </Screen>
  );
}
