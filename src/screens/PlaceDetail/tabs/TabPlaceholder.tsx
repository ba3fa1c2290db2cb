import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconCircle } from '../../../components/IconCircle';
import { SkeletonRows } from '../../../components/SkeletonRows';
import type { Visit } from '../../../domain/visit';
import type { QueryResult } from '../../../store/useVisitQuery';
import { GUTTER, SPACING } from '../../../theme/tokens';

const EMPTY_ICONS = { visits: faCamera, dishes: faUtensils };

interface TabPlaceholderProps {
  tab: 'visits' | 'dishes';
  visitQuery: QueryResult<Visit[]>;
  onLogVisit: () => void;
}

/**
 * The loading, error or empty state of a tab that has no rows. Each is wrapped in a View,
 * because it would otherwise centre itself in the list's height, below the visible area.
 */
export function TabPlaceholder({
  tab,
  visitQuery,
  onLogVisit,
}: TabPlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (visitQuery.status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows />
      </View>
    );
  }
  if (visitQuery.status === 'error') {
    return (
      <View>
        <ErrorState onRetry={visitQuery.retry} />
      </View>
    );
  }
  const [latestVisit] = visitQuery.data;
  const action = latestVisit
    ? {
        label: t('placeDetail.dishes.addToLatestVisit'),
        onPress: () =>
          navigation.navigate('VisitEditor', { visitId: latestVisit.id }),
      }
    : { label: t('placeDetail.visits.logFirst'), onPress: onLogVisit };
  return (
    <View>
      <EmptyState
        illustration={
          <IconCircle icon={EMPTY_ICONS[tab]} tone="primary" size={64} />
        }
        title={t(`placeDetail.${tab}.emptyTitle`)}
        message={t(`placeDetail.${tab}.emptyMessage`)}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: SPACING.sm, paddingHorizontal: GUTTER },
});
