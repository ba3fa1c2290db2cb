import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Coordinates } from '../../domain/geo';
import {
  findNearestPlace,
  NEAREST_PLACE_RADIUS_METERS,
} from '../../domain/nearestPlace';
import { parsePlaceQuery } from '../../domain/placeQuery';
import { fail, succeed, type Result } from '../../domain/result';
import type { RootScreenProps } from '../../navigation/types';
import type { Geolocation } from '../../services/device';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';

const POSITION_TIMEOUT_MS = 3000;

type EditorProps = RootScreenProps<'VisitEditor'>;
type LocationResult = Result<Coordinates, 'locationOff' | 'locationUnknown'>;

/** Why no place was chosen automatically. */
export type PickerReason = 'locationOff' | 'locationUnknown' | 'nothingNearby';

async function readLocation(
  geolocation: Geolocation,
  asksPermission: boolean,
): Promise<LocationResult> {
  if (asksPermission) {
    // A failed request shows in the result of `getPosition`.
    await geolocation.requestPermission().catch(() => false);
  }
  const result = await geolocation.getPosition(POSITION_TIMEOUT_MS);
  if (!result.ok) {
    return fail(
      result.error === 'permissionDenied' ? 'locationOff' : 'locationUnknown',
    );
  }
  return result.value.accuracyMeters > NEAREST_PLACE_RADIUS_METERS
    ? fail('locationUnknown')
    : succeed(result.value.coordinates);
}

/** The visit's place: `storedPlaceId`, the route's, the nearest, or one from the picker. */
export function useVisitPlace(storedPlaceId: string | undefined) {
  const navigation = useNavigation<EditorProps['navigation']>();
  const routePlaceId = useRoute<EditorProps['route']>().params?.placeId;
  const { services, store } = useDiary();
  const [placeId, setPlaceId] = useState(storedPlaceId ?? routePlaceId);
  const [location, setLocation] = useState<LocationResult | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickerReason, setPickerReason] = useState<PickerReason | null>(null);
  const [hasOpenedAddPlace, setHasOpenedAddPlace] = useState(false);
  const place = useDiaryState(state =>
    placeId ? (state.places.get(placeId) ?? null) : null,
  );

  const locateDevice = useEffectEvent(() =>
    readLocation(services.geolocation, placeId === undefined),
  );

  const handleLocation = useEffectEvent((result: LocationResult) => {
    setLocation(result);
    const isUserChoosing = isPickerOpen || !navigation.isFocused();
    if (placeId !== undefined || isUserChoosing) {
      return;
    }
    const nearest =
      result.ok &&
      findNearestPlace(getAllPlaces(store.getState()), result.value);
    if (nearest) {
      setPlaceId(nearest.id);
    } else {
      setPickerReason(result.ok ? 'nothingNearby' : result.error);
      setIsPickerOpen(true);
    }
  });

  useEffect(() => {
    void locateDevice().then(result => handleLocation(result));
  }, []);

  // Add place returns the new place through the route's params.
  useEffect(() => {
    if (routePlaceId) {
      setPlaceId(routePlaceId);
    }
  }, [routePlaceId]);

  function selectPlace(selectedPlaceId: string) {
    setPlaceId(selectedPlaceId);
    setIsPickerOpen(false);
  }

  function openAddPlace(query: string) {
    setIsPickerOpen(false);
    setHasOpenedAddPlace(true);
    // A merge can return the id that the route already holds, which must still count as a change.
    navigation.setParams({ placeId: undefined });
    const parsedQuery = parsePlaceQuery(query);
    if (parsedQuery.kind === 'name') {
      const draft = { name: parsedQuery.name };
      navigation.navigate('PlaceEditor', { draft, isForVisit: true });
    } else {
      navigation.navigate('AddPlace', { query, isForVisit: true });
    }
  }

  return {
    place,
    isLocating: placeId === undefined && location === null,
    isJustAdded: hasOpenedAddPlace && placeId === routePlaceId,
    position: location?.ok ? location.value : null,
    isPickerOpen,
    pickerReason,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
    selectPlace,
    openAddPlace,
  };
}
