import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import type {
  RootScreenProps,
  RootStackParamList,
} from '../../navigation/types';
import type { Diary } from '../../store/diary';
import { getVisit } from '../../store/queries/visits';
import { useVisitQuery } from '../../store/useVisitQuery';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { MediaGallery } from './MediaGallery';

function VisitMedia({
  visitId,
  mediaIndex,
}: RootStackParamList['MediaViewer']) {
  const { t } = useTranslation();
  const visitQuery = useVisitQuery(
    useCallback((diary: Diary) => getVisit(diary, visitId), [visitId]),
  );
  const visit = visitQuery.status === 'success' ? visitQuery.data : null;

  if (visit && visit.media.length > 0) {
    return (
      <Screen layout="fixed" isFullBleed>
        <MediaGallery
          key={`${visit.id}:${visit.media.length}`}
          visit={visit}
          initialIndex={Math.min(mediaIndex, visit.media.length - 1)}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<NavigationHeader leading="close" />}>
      {visitQuery.status === 'loading' && <LoadingState />}
      {visitQuery.status === 'error' && (
        <ErrorState onRetry={visitQuery.retry} />
      )}
      {visitQuery.status === 'success' && (
        <EmptyState
          illustration={null}
          title={t('mediaViewer.gone.title')}
          message={t('mediaViewer.gone.message')}
        />
      )}
    </Screen>
  );
}

export function MediaViewerScreen({ route }: RootScreenProps<'MediaViewer'>) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <VisitMedia {...route.params} />
    </ThemeProvider>
  );
}
