import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Emoji } from '../../../components/Emoji';
import { PlaceCover } from '../../../components/PlaceCover';
import { Touchable } from '../../../components/Touchable';
import { getPlaceEmoji } from '../../../domain/cuisines';
import type { Place } from '../../../domain/place';
import type { Visit } from '../../../domain/visit';
import { CARD_OVERLAP, COVER_HEIGHT } from './metrics';

/** The faint emoji around the central one. `top` is measured from the safe area. */
const EMOJI_PATTERN = [
  { left: '21%', top: 14, size: 28, rotate: '-16deg' },
  { left: '4%', top: 72, size: 40, rotate: '12deg' },
  { left: '24%', top: 102, size: 24, rotate: '20deg' },
  { left: '70%', top: 20, size: 24, rotate: '18deg' },
  { left: '69%', top: 96, size: 30, rotate: '-12deg' },
  { left: '85%', top: 66, size: 36, rotate: '14deg' },
] as const;

export function hasCoverPhoto(place: Place): boolean {
  return place.cover !== null || place.avatar?.kind === 'photo';
}

function findCoverMedia(place: Place, visits: readonly Visit[]) {
  for (const visit of visits) {
    const mediaIndex = visit.media.findIndex(
      media => media.fileName === place.cover?.fileName,
    );
    if (mediaIndex >= 0) {
      return { visitId: visit.id, mediaIndex };
    }
  }
  return null;
}

interface CoverProps {
  place: Place;
  visits: readonly Visit[];
}

export function Cover({ place, visits }: CoverProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const coverMedia = findCoverMedia(place, visits);
  return (
    <View>
      <PlaceCover
        place={place}
        height={insets.top + COVER_HEIGHT}
        style={{ paddingTop: insets.top, paddingBottom: CARD_OVERLAP }}
      />
      {!hasCoverPhoto(place) &&
        EMOJI_PATTERN.map(({ left, top, size, rotate }) => (
          <View
            key={left}
            style={[
              styles.patternEmoji,
              { left, top: insets.top + top, transform: [{ rotate }] },
            ]}
          >
            <Emoji emoji={getPlaceEmoji(place)} size={size} />
          </View>
        ))}
      {coverMedia && (
        <Touchable
          aria-label={t('placeDetail.viewCover')}
          onPress={() => navigation.navigate('MediaViewer', coverMedia)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  patternEmoji: { position: 'absolute', opacity: 0.3 },
});
