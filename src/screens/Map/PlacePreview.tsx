import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PlaceThumbnail } from '../../components/PlaceThumbnail';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Text } from '../../components/Text';
import { getDistanceMeters, type Coordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDirections } from '../../hooks/useDirections';
import { useFormatters } from '../../hooks/useFormatters';
import { useLargeText } from '../../hooks/useLargeText';
import { useNarrowWindow } from '../../hooks/useNarrowWindow';
import { formatPlaceSummary, joinDetails } from '../../i18n/placeFormatters';
import { useDiaryState } from '../../store/DiaryContext';
import { getPlaceRank, getPlaceScore } from '../../store/selectors';
import { CONTROL_HEIGHT, SPACING } from '../../theme/tokens';

/** "#2 of 38 · 6 visits". */
function useStatusText(place: Place): string {
  const { t } = useTranslation();
  const rank = useDiaryState(state => getPlaceRank(state, place.id));
  const total = useDiaryState(state => state.ranking.length);
  const rankText =
    rank === null
      ? t('map.preview.unranked')
      : t('common.rankOfTotal', { rank, total });
  return joinDetails([
    place.status === 'want' ? t('map.preview.wantToTry') : rankText,
    place.visitCount > 0
      ? t('common.visitCount', { count: place.visitCount })
      : null,
  ]);
}

interface PlacePreviewProps {
  place: Place;
  /** The device's position, if it is known. */
  position: Coordinates | null;
}

export function PlacePreview({ place, position }: PlacePreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const isLargeText = useLargeText();
  const isNarrowWindow = useNarrowWindow();
  const openDirections = useDirections();
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  const statusText = useStatusText(place);
  const { id: placeId, location } = place;
  const distanceText =
    position &&
    location &&
    formatDistance(getDistanceMeters(position, location));
  const openDetail = () => navigation.navigate('PlaceDetail', { placeId });
  // Unlike a press, a tap gesture fails when the user drags the card.
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACING.md)
    .onStart(openDetail);
  useAnnouncement(place.name);

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} style={styles.summary}>
          {!isLargeText && <PlaceThumbnail place={place} size={64} />}
          <View style={styles.text}>
            <Text variant="section" numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatPlaceSummary(place)}
            </Text>
            <Text variant="subhead" weight="semibold" color={place.status}>
              {joinDetails([statusText, distanceText])}
            </Text>
          </View>
          {score !== null && !isLargeText && !isNarrowWindow && (
            <ScoreBadge score={score} size={44} />
          )}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <Button
          label={t('common.logVisit')}
          icon={faPen}
          onPress={() => navigation.navigate('VisitEditor', { placeId })}
          style={styles.visitButton}
        />
        <Button
          label={t('map.preview.details')}
          variant="tinted"
          onPress={openDetail}
          style={styles.detailsButton}
        />
        <IconButton
          icon={location ? faDiamondTurnRight : faLocationDot}
          label={t(location ? 'map.preview.directions' : 'map.preview.addPin')}
          variant="tinted"
          shape="square"
          size={CONTROL_HEIGHT}
          onPress={() => openDirections(place)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
  visitButton: { flexGrow: 1, flexShrink: 1 },
  detailsButton: { flexGrow: 1 },
});
