import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineIcon } from '../../components/InlineIcon';
import type { PinnedPlace } from '../../components/pin/CenterPin';
import { PinMap } from '../../components/pin/PinMap';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import type { Camera, Coordinates } from '../../domain/geo';
import { getPinLocation } from '../../domain/pinCamera';
import { useLargeText } from '../../hooks/useLargeText';
import { joinDetails } from '../../i18n/placeFormatters';
import { RADII, SPACING } from '../../theme/tokens';

interface LocationCardProps {
  place: PinnedPlace;
  camera: Camera;
  isPinned: boolean;
  areaName: string | null;
  onConfirm: (location: Coordinates) => void;
  onOpenMap: () => void;
}

/** The map takes no gestures here, because it would capture the form's scrolling. */
export function LocationCard({
  place,
  camera,
  isPinned,
  areaName,
  onConfirm,
  onOpenMap,
}: LocationCardProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const suggestedLocation = getPinLocation(camera);
  return (
    <Card padding="none">
      <Touchable
        aria-label={t('placeEditor.location.openMap')}
        onPress={onOpenMap}
      >
        <View aria-hidden style={styles.map}>
          <PinMap place={place} targetCamera={camera} isTentative={!isPinned} />
        </View>
      </Touchable>
      {isPinned ? (
        <View style={[styles.pinned, !isLargeText && styles.row]}>
          <View style={[styles.row, !isLargeText && styles.fill]}>
            <InlineIcon icon={faCircleCheck} size={16} color="been" />
            <Text variant="subhead" style={styles.fill}>
              {joinDetails([t('placeEditor.location.pinned'), areaName])}
            </Text>
          </View>
          <TextButton
            label={t('placeEditor.location.move')}
            onPress={onOpenMap}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button
            label={t(
              suggestedLocation
                ? 'placeEditor.location.move'
                : 'placeEditor.location.set',
            )}
            variant={suggestedLocation ? 'neutral' : 'tinted'}
            isCompact
            onPress={onOpenMap}
            style={styles.action}
          />
          {suggestedLocation && (
            <Button
              label={t('pin.confirm')}
              icon={faCheck}
              variant="tinted"
              isCompact
              onPress={() => onConfirm(suggestedLocation)}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 168,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.md - 1,
    borderTopRightRadius: RADII.md - 1,
    pointerEvents: 'none',
  },
  pinned: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  action: { flexGrow: 1 },
});
