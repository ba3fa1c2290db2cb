import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PlaceThumbnail } from '../../../components/PlaceThumbnail';
import { RaisedCard } from '../../../components/RaisedCard';
import { ScoreBadge } from '../../../components/ScoreBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Suggestion } from '../../../domain/decide/chooseReasons';
import { getDistanceMeters, type Coordinates } from '../../../domain/geo';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLargeText } from '../../../hooks/useLargeText';
import {
  formatPlaceSummary,
  joinDetails,
  joinWithCommas,
} from '../../../i18n/placeFormatters';
import { useDiaryState } from '../../../store/DiaryContext';
import { getPlaceScore } from '../../../store/selectors';
import { SPACING } from '../../../theme/tokens';
import { formatReason } from './formatReason';

const MAX_THUMBNAIL_SIZE = 78;

interface SuggestionCardProps extends Suggestion {
  position: Coordinates | null;
}

export function SuggestionCard({
  place,
  reason,
  position,
}: SuggestionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isLargeText = useLargeText();
  const { width } = useWindowDimensions();
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  const progress = useAnimatedNumber(1);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));

  const summary =
    position && place.location
      ? joinDetails([
          formatPlaceSummary({ ...place, areaName: null }),
          formatters.formatDistance(
            getDistanceMeters(position, place.location),
          ),
        ])
      : formatPlaceSummary(place);
  const reasonText = formatReason(reason, formatters);
  const scoreText =
    score !== null &&
    t('common.score', { score: formatters.formatScore(score) });

  const text = (
    <View style={isLargeText ? styles.fullWidthText : styles.text}>
      <Text variant="headline" numberOfLines={isLargeText ? 4 : 2}>
        {place.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={isLargeText ? 4 : 2}>
        {summary}
      </Text>
      <Text
        variant="caption"
        weight="medium"
        color={place.status}
        numberOfLines={2}
      >
        {reasonText}
      </Text>
    </View>
  );

  return (
    <Animated.View role="listitem" style={entranceStyle}>
      <Touchable
        aria-label={joinWithCommas([
          place.name,
          summary,
          reasonText,
          scoreText,
        ])}
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
      >
        <RaisedCard
          padding="none"
          style={[styles.card, isLargeText && styles.wrappingCard]}
        >
          <PlaceThumbnail
            place={place}
            size={Math.min(MAX_THUMBNAIL_SIZE, width / 5)}
          />
          {isLargeText ? <View style={styles.text} /> : text}
          {score !== null && <ScoreBadge score={score} />}
          {isLargeText && text}
        </RaisedCard>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  wrappingCard: { flexWrap: 'wrap', padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  fullWidthText: { width: '100%' },
});
