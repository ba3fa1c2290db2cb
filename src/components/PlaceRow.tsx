import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Place } from '../domain/place';
import { useFormatters } from '../hooks/useFormatters';
import { useLargeText } from '../hooks/useLargeText';
import { useNarrowWindow } from '../hooks/useNarrowWindow';
import { formatPlaceSummary, joinWithCommas } from '../i18n/placeFormatters';
import { SPACING } from '../theme/tokens';
import { PlaceThumbnail } from './PlaceThumbnail';
import { ScoreBadge } from './ScoreBadge';
import { StatusTag } from './StatusTag';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIGHLIGHTED_RANK_COUNT = 3;

interface PlaceRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'role' | 'aria-checked'
> {
  place: Place;
  /** Starts at 1. */
  rank?: number | null;
  score?: number | null;
  /** Replaces the summary line. */
  subtitle?: string;
  /** A third line, such as the dish that matched a search. */
  detail?: string;
  /** Ends the row with the Been or Want tag. */
  showsStatus?: boolean;
  /** Ends the row with a short text, such as a distance. */
  trailingText?: string | null;
  onPress?: (placeId: string) => void;
  onLongPress?: (placeId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** A place in a list. Its container supplies the horizontal padding and the dividers. */
export const PlaceRow = memo(function PlaceRowContent({
  place,
  rank = null,
  score = null,
  subtitle,
  detail,
  showsStatus = false,
  trailingText,
  onPress,
  onLongPress,
  style,
  ...accessibilityProps
}: PlaceRowProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const isLargeText = useLargeText();
  const isCrowded = useNarrowWindow() && rank !== null;
  const lineCount = isLargeText ? 3 : 1;
  // Alone on the first line of a large row, the thumbnail would only take up space.
  const showsThumbnail =
    !isLargeText ||
    rank !== null ||
    score !== null ||
    showsStatus ||
    Boolean(trailingText);
  const summary = subtitle ?? formatPlaceSummary(place);

  const rowStyle = [
    styles.row,
    isCrowded && styles.crowdedRow,
    isLargeText && styles.wrappingRow,
    style,
  ];

  // Large text gets the row's full width, below the thumbnail and the score.
  const text = (
    <View style={isLargeText ? styles.fullWidthText : styles.text}>
      <Text
        variant={isCrowded ? 'label' : 'headline'}
        numberOfLines={isLargeText ? 3 : 2}
      >
        {place.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={lineCount}>
        {summary}
      </Text>
      {detail ? (
        <Text variant="caption" numberOfLines={lineCount}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
  const content = (
    <>
      {rank !== null && (
        <Text
          variant="section"
          color={rank <= HIGHLIGHTED_RANK_COUNT ? 'been' : 'muted'}
          align="center"
          isTabular
          maxFontSizeMultiplier={1.3}
          style={styles.rank}
        >
          {rank}
        </Text>
      )}
      {showsThumbnail && (
        <PlaceThumbnail place={place} size={isCrowded ? 40 : 48} />
      )}
      {isLargeText ? <View style={styles.text} /> : text}
      {score !== null && (
        <ScoreBadge score={score} size={isCrowded ? 36 : 40} />
      )}
      {showsStatus && <StatusTag status={place.status} />}
      {trailingText ? (
        <Text
          variant="caption"
          weight="medium"
          color="muted"
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {trailingText}
        </Text>
      ) : null}
      {isLargeText && text}
    </>
  );
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }

  const label = joinWithCommas([
    place.name,
    rank !== null && t('common.rank', { rank }),
    summary,
    detail,
    score !== null && t('common.score', { score: formatScore(score) }),
    showsStatus && t(`common.status.${place.status}`),
    trailingText,
  ]);
  return (
    <Touchable
      {...accessibilityProps}
      aria-label={label}
      onPress={() => onPress(place.id)}
      onLongPress={onLongPress && (() => onLongPress(place.id))}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  rank: { minWidth: 24, marginHorizontal: -SPACING.xs / 2 },
  crowdedRow: { gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xs },
  text: { flex: 1 },
  fullWidthText: { width: '100%' },
});
