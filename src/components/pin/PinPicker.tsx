import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Camera, Coordinates } from '../../domain/geo';
import { PLACE_ZOOM } from '../../domain/mapCamera';
import { getPinLocation } from '../../domain/pinCamera';
import { isPaste, parsePlaceQuery } from '../../domain/placeQuery';
import { useLargeText } from '../../hooks/useLargeText';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { MAP_LOGO_HEIGHT } from '../../services/views';
import { useDiaryState } from '../../store/DiaryContext';
import { GUTTER, SPACING } from '../../theme/tokens';
import { Button, type ButtonAction } from '../Button';
import { IconButton } from '../IconButton';
import { PositionErrorBanner } from '../PositionErrorBanner';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import type { PinnedPlace } from './CenterPin';
import { PinMap } from './PinMap';
import { PinSearchResults } from './PinSearchResults';
import { SourceLinkButton, type LinkedPlace } from './SourceLinkButton';
import { usePinCamera } from './usePinCamera';

/** How far a tap zooms in while the map is too far out for a pin. */
const TAP_ZOOM_STEP = 3;

interface PinPickerProps {
  place: PinnedPlace & LinkedPlace;
  startCamera: Camera;
  confirmLabel: string;
  onConfirm: (location: Coordinates) => void;
  secondaryAction?: ButtonAction;
  /** Drawn between the map and the buttons. */
  children?: ReactNode;
}

/** A map that moves under a fixed pin, with search. Reports a position only when the user confirms it. */
export function PinPicker({
  place,
  startCamera,
  confirmLabel,
  onConfirm,
  secondaryAction,
  children,
}: PinPickerProps) {
  const { t } = useTranslation();
  const isOnline = useDiaryState(state => state.isOnline);
  const isLargeText = useLargeText();
  const [searchText, setSearchText] = useState('');
  const [showsUserLocation, setShowsUserLocation] = useState(false);
  const {
    camera,
    targetCamera,
    isMoving,
    moveCamera,
    handleViewportChange,
    handleMovingChange,
  } = usePinCamera(startCamera);
  const locator = useLocateDevice(center => {
    setShowsUserLocation(true);
    moveCamera({ center, zoom: PLACE_ZOOM });
  });
  const query = parsePlaceQuery(searchText);
  const location = getPinLocation(camera);
  const isSearching = query.kind !== 'blank';
  const instruction = t(isOnline ? 'pin.instruction' : 'pin.offline');

  function selectCamera(target: Camera) {
    Keyboard.dismiss();
    setSearchText('');
    locator.reset();
    moveCamera(target);
  }

  function handleSearchChange(text: string) {
    const pasted = isPaste(searchText, text) ? parsePlaceQuery(text) : null;
    if (pasted?.kind === 'sharedPlace' && pasted.place.location) {
      selectCamera({ center: pasted.place.location, zoom: PLACE_ZOOM });
    } else {
      setSearchText(text);
    }
  }

  const actions = (
    <View style={styles.actions}>
      <Button
        label={confirmLabel}
        icon={faCheck}
        isDisabled={!location || isMoving}
        onPress={() => location && onConfirm(location)}
      />
      {secondaryAction && (
        <Button {...secondaryAction} variant="plain" isCompact />
      )}
    </View>
  );

  return (
    <View style={styles.picker}>
      <View style={styles.map}>
        <PinMap
          place={place}
          targetCamera={targetCamera}
          isTentative={!location}
          showsUserLocation={showsUserLocation}
          onViewportChange={handleViewportChange}
          onMovingChange={handleMovingChange}
          onPress={center =>
            selectCamera({
              center,
              zoom: camera.zoom + (location ? 0 : TAP_ZOOM_STEP),
            })
          }
        />
        {!isSearching && (
          <IconButton
            icon={faLocationArrow}
            label={t('pin.myLocation')}
            variant="floating"
            color="primary"
            size={44}
            isDisabled={locator.isLocating}
            onPress={locator.locate}
            style={styles.locateButton}
          />
        )}
        <View style={styles.searchOverlay}>
          <SearchField
            placeholder={t('pin.searchPlaceholder')}
            value={searchText}
            onChangeText={handleSearchChange}
            isFloating
          />
          <PinSearchResults
            query={query}
            origin={targetCamera.center}
            onSelect={selectCamera}
          />
        </View>
      </View>
      {/* The results need this space while the keyboard is open. */}
      {!isSearching && (
        <>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.details}
          >
            <View style={styles.detailsContent}>
              {locator.error && (
                <PositionErrorBanner
                  error={locator.error}
                  onRetry={locator.locate}
                />
              )}
              {children}
              <Text variant="subhead" color="muted">
                {location ? instruction : t('pin.zoomIn')}
              </Text>
              <SourceLinkButton place={place} />
            </View>
            {/* Large buttons would leave no room for the details. */}
            {isLargeText && actions}
          </ScrollView>
          {!isLargeText && actions}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  map: { flex: 1, minHeight: 240, overflow: 'hidden' },
  searchOverlay: {
    position: 'absolute',
    top: SPACING.md,
    right: GUTTER,
    bottom: MAP_LOGO_HEIGHT,
    left: GUTTER,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  locateButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: MAP_LOGO_HEIGHT + SPACING.xs,
  },
  details: { flexGrow: 0 },
  detailsContent: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
  },
  actions: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
  },
});
