import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceCover } from '../../../components/PlaceCover';
import { Touchable } from '../../../components/Touchable';
import type { Place } from '../../../domain/place';
import type { Visit } from '../../../domain/visit';
import { CARD_OVERLAP, COVER_HEIGHT } from './metrics';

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
