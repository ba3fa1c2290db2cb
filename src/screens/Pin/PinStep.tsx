import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PinPicker } from '../../components/pin/PinPicker';
import { PlaceRow } from '../../components/PlaceRow';
import type { Coordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { usePlaceWriter } from '../../hooks/usePlaceWriter';
import { useStartCamera } from '../../hooks/useStartCamera';
import { useSubmit } from '../../hooks/useSubmit';
import { useTimeout } from '../../hooks/useTimeout';
import { formatPlaceSummary, joinDetails } from '../../i18n/placeFormatters';
import { useServices } from '../../services/ServicesContext';

/** Long enough that the second tap of a double tap cannot confirm the next place. */
const SAVED_STATE_MS = 500;

const NO_PLACES: Place[] = [];

/** The place's hint or, for an import that gives only a city, the centre of that area. */
function useLocationHint({
  areaName,
  location,
  locationHint,
}: Place): Coordinates | null {
  const query = location || locationHint ? '' : (areaName ?? '');
  const results = usePlaceSearch(query, NO_PLACES, null);
  return locationHint ?? results?.areas[0]?.location ?? null;
}

interface PinStepProps {
  place: Place;
  /** Receives the id of the place that has the pin, which differs from `place.id` after a merge. */
  onSaved: (placeId: string) => void;
}

export function PinStep({ place, onSaved }: PinStepProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const locationHint = useLocationHint(place);
  const startCamera = useStartCamera(
    { ...place, locationHint },
    { prefersDevice: true },
  );
  const { savePlaceEdits } = usePlaceWriter();
  const [savedPlaceId, setSavedPlaceId] = useState<string | null>(null);

  const { submit } = useSubmit(async (location: Coordinates) => {
    if (savedPlaceId !== null) {
      return;
    }
    const placeId = await savePlaceEdits(place.id, { location });
    if (placeId !== null) {
      haptics.trigger('success');
      setSavedPlaceId(placeId);
    }
  });

  useTimeout(savedPlaceId, SAVED_STATE_MS, onSaved);

  return (
    <PinPicker
      place={place}
      startCamera={startCamera}
      confirmLabel={t(savedPlaceId === null ? 'pin.confirm' : 'pin.saved')}
      onConfirm={submit}
    >
      <PlaceRow
        place={place}
        subtitle={joinDetails([
          formatPlaceSummary(place),
          place.location ? null : place.areaName,
        ])}
        detail={place.note}
        style={styles.place}
      />
    </PinPicker>
  );
}

const styles = StyleSheet.create({
  place: { paddingVertical: 0 },
});
