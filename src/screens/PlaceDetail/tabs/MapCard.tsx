import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinMap } from '../../../components/pin/PinMap';
import { Touchable } from '../../../components/Touchable';
import type { Coordinates } from '../../../domain/geo';
import { PLACE_ZOOM } from '../../../domain/mapCamera';
import type { Place } from '../../../domain/place';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

interface MapCardProps {
  place: Place;
  location: Coordinates;
}

/** The streets around a place. The map takes no gestures, so that the page can scroll. */
export function MapCard({ place, location }: MapCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const camera = useMemo(
    () => ({ center: location, zoom: PLACE_ZOOM - 1 }),
    [location],
  );
  return (
    <Touchable
      aria-label={t('placeDetail.about.map', { name: place.name })}
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Map', params: { focusedPlaceId: place.id } },
          { pop: true },
        )
      }
    >
      <View aria-hidden style={[styles.map, { borderColor: colors.border }]}>
        <PinMap place={place} targetCamera={camera} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 156,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.md,
    pointerEvents: 'none',
  },
});
