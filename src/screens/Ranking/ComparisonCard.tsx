import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Place } from '../../domain/place';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useFormatters } from '../../hooks/useFormatters';
import { useLargeText } from '../../hooks/useLargeText';
import { useShortWindow } from '../../hooks/useShortWindow';
import {
  formatPlaceSummary,
  joinDetails,
  joinWithCommas,
} from '../../i18n/placeFormatters';
import type { Diary } from '../../store/diary';
import { getLatestPlaceVisit } from '../../store/queries/visits';
import { useVisitQuery } from '../../store/useVisitQuery';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { CoverCard } from './CoverCard';

const EMPHASIS = { rejected: -1, undecided: 0, chosen: 1 };

export type CardOutcome = keyof typeof EMPHASIS;

interface ComparisonCardProps {
  place: Place;
  badge: ReactNode;
  outcome: CardOutcome;
  isDisabled: boolean;
  onPress: () => void;
}

/** "12 Nov · Mushroom pizza", or an empty string for a place without visits. */
function useLatestVisitSummary({ id, lastVisitDate }: Place): string {
  const { formatShortDate } = useFormatters();
  const latestVisit = useVisitQuery(
    useCallback((diary: Diary) => getLatestPlaceVisit(diary, id), [id]),
  );
  const dishes =
    latestVisit.status === 'success' ? latestVisit.data?.dishes : undefined;
  return joinDetails([
    lastVisitDate && formatShortDate(lastVisitDate),
    dishes?.map(dish => dish.name).join(', '),
  ]);
}

export function ComparisonCard({
  place,
  badge,
  outcome,
  isDisabled,
  onPress,
}: ComparisonCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShortWindow = useShortWindow();
  const isLargeText = useLargeText();
  const summary = formatPlaceSummary(place);
  const visitSummary = useLatestVisitSummary(place);

  const emphasis = useAnimatedNumber(EMPHASIS[outcome], 0, DURATIONS_MS.fast);
  const cardStyle = useAnimatedStyle(() => ({
    opacity: interpolate(emphasis.get(), [-1, 0, 1], [0.35, 1, 1]),
    transform: [
      { scale: interpolate(emphasis.get(), [-1, 0, 1], [0.95, 1, 1.02]) },
    ],
  }));
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, emphasis.get()),
  }));

  return (
    <Animated.View style={[styles.fill, cardStyle]}>
      <Touchable
        aria-label={joinWithCommas([
          t('ranking.prefer', { name: place.name }),
          summary,
          visitSummary,
        ])}
        isDisabled={isDisabled}
        disabledStyle={null}
        onPress={onPress}
        style={styles.fill}
      >
        <CoverCard place={place} minCoverHeight={isShortWindow ? 68 : 124}>
          <View style={styles.details}>
            <View style={styles.text}>
              <Text variant="section" numberOfLines={2}>
                {place.name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {summary}
              </Text>
              {visitSummary ? (
                <Text variant="caption" numberOfLines={1}>
                  {visitSummary}
                </Text>
              ) : null}
            </View>
            {!isLargeText && badge}
          </View>
          {isLargeText && <View style={styles.coverBadge}>{badge}</View>}
        </CoverCard>
      </Touchable>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.selection,
          { borderColor: colors.primary },
          selectionStyle,
        ]}
      >
        <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
          <Icon icon={faCheck} color="onPrimary" />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
  coverBadge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  selection: {
    alignItems: 'flex-end',
    padding: SPACING.sm,
    borderWidth: 3,
    borderRadius: RADII.lg,
    pointerEvents: 'none',
  },
  checkMark: { padding: SPACING.sm, borderRadius: RADII.pill },
});
