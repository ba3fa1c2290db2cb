import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { PlaceThumbnail } from '../../../components/PlaceThumbnail';
import { RaisedCard } from '../../../components/RaisedCard';
import { ScoreBadge } from '../../../components/ScoreBadge';
import { StatusTag } from '../../../components/StatusTag';
import { Text } from '../../../components/Text';
import type { Place } from '../../../domain/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLargeText } from '../../../hooks/useLargeText';
import { useNarrowWindow } from '../../../hooks/useNarrowWindow';
import { useSubmit } from '../../../hooks/useSubmit';
import { formatPrice, joinDetails } from '../../../i18n/placeFormatters';
import { updatePlace } from '../../../store/actions/places';
import { useDiary, useDiaryState } from '../../../store/DiaryContext';
import { getPlaceRank, getPlaceScore } from '../../../store/selectors';
import { useTheme } from '../../../theme/ThemeProvider';
import { GUTTER, RADII, SPACING } from '../../../theme/tokens';
import { ActionBar } from './ActionBar';
import { CARD_OVERLAP } from './metrics';

const AVATAR_SIZE = 56;

/** A longer name is set in smaller type. */
const LONG_NAME_LENGTH = 32;

interface HeaderCardProps {
  place: Place;
  onLogVisit: () => void;
  onAddToList: () => void;
}

export function HeaderCard({
  place,
  onLogVisit,
  onAddToList,
}: HeaderCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const navigation = useNavigation();
  const diary = useDiary();
  const isLargeText = useLargeText();
  const isNarrowWindow = useNarrowWindow();
  const rank = useDiaryState(state => getPlaceRank(state, place.id));
  const score = useDiaryState(state => getPlaceScore(state, place.id));
  const rankedCount = useDiaryState(state => state.ranking.length);
  const needsRank = place.status === 'been' && rank === null;

  const { submit: startRanking } = useSubmit(async () => {
    if (place.status === 'want') {
      await updatePlace(diary, place.id, { status: 'been' });
    }
    navigation.navigate('Ranking', { placeIds: [place.id] });
  });

  return (
    <RaisedCard style={styles.card}>
      {/* Without a visit photo, the cover already shows the avatar. */}
      {place.avatar && place.cover && (
        <View style={[styles.avatar, { backgroundColor: colors.card }]}>
          <PlaceThumbnail place={place} size={AVATAR_SIZE} />
        </View>
      )}
      <View style={isLargeText ? styles.stackedSummary : styles.summary}>
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <Text
            role="heading"
            variant={
              place.name.length > LONG_NAME_LENGTH || isNarrowWindow
                ? 'section'
                : 'title'
            }
            maxFontSizeMultiplier={1.6}
          >
            {place.name}
          </Text>
          <Text variant="subhead" color="muted">
            {joinDetails([
              place.cuisines[0] ?? t(`common.category.${place.category}`),
              place.price && formatPrice(place.price),
              place.areaName,
            ])}
          </Text>
          <View style={styles.status}>
            <StatusTag status={place.status} />
            {rank !== null && (
              <Text
                variant="subhead"
                weight="semibold"
                color="primary"
                isTabular
              >
                {t('common.rankOfTotal', {
                  rank: formatCount(rank),
                  total: formatCount(rankedCount),
                })}
              </Text>
            )}
            {score !== null && isLargeText && <ScoreBadge score={score} />}
            {needsRank && (
              <Text variant="subhead" color="muted">
                {t('placeDetail.notRanked')}
              </Text>
            )}
          </View>
        </View>
        {score !== null && !isLargeText && (
          <ScoreBadge score={score} size={54} />
        )}
        {needsRank && (
          <Button
            label={t('placeDetail.rankIt')}
            variant="tinted"
            isCompact
            onPress={startRanking}
            style={styles.rankButton}
          />
        )}
      </View>
      {!place.location && (
        <Banner
          variant="warning"
          icon={faLocationDot}
          title={t('common.needsPin')}
          onPress={() => navigation.navigate('Pin', { placeId: place.id })}
        />
      )}
      <ActionBar
        place={place}
        isRanked={rank !== null}
        onLogVisit={onLogVisit}
        onRank={startRanking}
        onAddToList={onAddToList}
      />
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    marginTop: -CARD_OVERLAP,
    marginBottom: SPACING.sm,
    marginHorizontal: GUTTER,
  },
  // Overlaps the top edge of the card.
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE,
    marginBottom: -SPACING.md,
    marginLeft: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.md + SPACING.xs,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedSummary: { alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  rankButton: { borderRadius: RADII.pill, paddingHorizontal: SPACING.lg },
});
