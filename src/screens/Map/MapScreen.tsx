import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/geo';
import { isAnyPlaceInView } from '../../domain/mapCamera';
import type { Place } from '../../domain/place';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useKnownPosition } from '../../hooks/useKnownPosition';
import type { TabScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useDiaryState } from '../../store/DiaryContext';
import { MaxFontScaleContext } from '../../theme/MaxFontScaleContext';
import { useTheme } from '../../theme/ThemeProvider';
import { FilterBar } from './FilterBar';
import { MapActions } from './MapActions';
import { MapBanners } from './MapBanners';
import { MapSearch } from './MapSearch';
import { PlacePreview } from './PlacePreview';
import { PreviewSheet } from './PreviewSheet';
import { SameSpotSheet } from './SameSpotSheet';
import { StatusBarFade } from './StatusBarFade';
import { useControlFontScale } from './useControlFontScale';
import { useMapCamera } from './useMapCamera';
import {
  EMPTY_FILTER,
  isFilterActive,
  useMapFilter,
  type MapFilter,
} from './useMapFilter';
import { useMarkers } from './useMarkers';
import { useNewPins } from './useNewPins';
import { useRequestParam } from './useRequestParam';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const { haptics, views } = useServices();
  const { isDark } = useTheme();
  const tabBarHeight = useBottomInset();
  const controlFontScale = useControlFontScale();
  const isFocused = useIsFocused();
  const places = useDiaryState(state => state.places);

  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [sameSpotPlaces, setSameSpotPlaces] = useState<readonly Place[]>([]);
  const [isSearching, setIsSearching] = useState(false);
  const [locatedPosition, setLocatedPosition] = useState<Coordinates | null>(
    null,
  );
  const position = useKnownPosition() ?? locatedPosition;
  const selectedPlace =
    selectedPlaceId === null ? undefined : places.get(selectedPlaceId);

  const camera = useMapCamera(position);
  const { viewport } = camera;
  const { filter, setFilter, matchingPlaces } = useMapFilter();
  const { markers, findCluster } = useMarkers(
    matchingPlaces,
    selectedPlace,
    viewport,
  );

  const closePreview = useCallback(() => setSelectedPlaceId(null), []);
  const changeFilter = useCallback(
    (newFilter: MapFilter) => {
      setFilter(newFilter);
      closePreview();
    },
    [closePreview, setFilter],
  );

  function selectPin(place: Place) {
    haptics.trigger('selection');
    setSelectedPlaceId(place.id);
    if (place.location) {
      camera.revealPin(place.location);
    }
  }

  function focusPlace(place: Place, isAnimated: boolean) {
    if (!matchingPlaces.includes(place)) {
      setFilter(EMPTY_FILTER);
    }
    setIsSearching(false);
    setSelectedPlaceId(place.id);
    if (place.location) {
      camera.zoomToPin(place.location, isAnimated);
    }
  }

  function handleMarkerPress(markerId: string) {
    const cluster = findCluster(markerId);
    if (cluster?.places.length === 1) {
      selectPin(cluster.places[0]);
    } else if (cluster) {
      closePreview();
      if (!camera.expandCluster(cluster.places)) {
        setSameSpotPlaces(cluster.places);
      }
    }
  }

  function handleLongPress(location: Coordinates) {
    haptics.trigger('selection');
    navigation.navigate('PlaceEditor', { draft: { location } });
  }

  function handleSearchResult(place: Place) {
    if (place.location) {
      focusPlace(place, true);
    } else {
      navigation.navigate('PlaceDetail', { placeId: place.id });
    }
  }

  function handleLocate(coordinates: Coordinates) {
    setLocatedPosition(coordinates);
    camera.showPosition(coordinates);
  }

  useNewPins(newPlaces => {
    if (viewport && !isAnyPlaceInView([...places.values()], viewport)) {
      camera.fitPlaces(newPlaces, false);
    }
  }, isFocused);

  // Runs after `useNewPins`, so that its camera move is the one that stays.
  useRequestParam(route.params?.focusedPlaceId, isFocused, placeId => {
    const place = places.get(placeId);
    if (place) {
      focusPlace(place, false);
    }
    navigation.setParams({ focusedPlaceId: undefined });
  });

  useRequestParam(route.params?.fittedPlaceIds, isFocused, placeIds => {
    changeFilter({ ...EMPTY_FILTER, listIds: route.params?.listIds ?? [] });
    setIsSearching(false);
    camera.fitPlaces(
      placeIds.flatMap(placeId => places.get(placeId) ?? []),
      false,
    );
    navigation.setParams({ fittedPlaceIds: undefined, listIds: undefined });
  });

  const hasPreview = selectedPlace !== undefined && !isSearching;
  useAndroidBackButton(closePreview, hasPreview && isFocused);

  return (
    // The map ends above the tab bar, which would cover the provider's logo.
    <View style={[styles.fill, { marginBottom: tabBarHeight }]}>
      <View
        // A flattened view would detach the native map whenever `aria-hidden` changes.
        collapsable={false}
        aria-hidden={isSearching}
        style={styles.fill}
      >
        <views.MapView
          ref={camera.mapRef}
          style={styles.fill}
          initialCamera={camera.initialCamera}
          markers={markers}
          isNightMode={isDark}
          showsUserLocation={position !== null}
          onViewportChange={camera.handleViewportChange}
          onMarkerPress={handleMarkerPress}
          onPress={closePreview}
          onLongPress={handleLongPress}
        />
      </View>
      <StatusBarFade />
      <MapSearch
        isActive={isSearching}
        onActiveChange={setIsSearching}
        onSelect={handleSearchResult}
      >
        {places.size > 0 && (
          <FilterBar filter={filter} onChange={changeFilter} />
        )}
        <MapBanners
          isFiltered={isFilterActive(filter)}
          hasPreview={hasPreview}
          matchingPlaces={matchingPlaces}
          viewport={viewport}
          onClearFilter={() => changeFilter(EMPTY_FILTER)}
          onShowMatches={() => camera.fitPlaces(matchingPlaces, true)}
        />
      </MapSearch>
      <MaxFontScaleContext value={controlFontScale}>
        {hasPreview && (
          <PreviewSheet onClose={closePreview}>
            <PlacePreview place={selectedPlace} position={position} />
          </PreviewSheet>
        )}
        {!hasPreview && !isSearching && (
          <MapActions
            hasPlaces={places.size > 0}
            hasPosition={position !== null}
            onLocate={handleLocate}
          />
        )}
      </MaxFontScaleContext>
      <SameSpotSheet
        places={sameSpotPlaces}
        onSelect={selectPin}
        onClose={() => setSameSpotPlaces([])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
