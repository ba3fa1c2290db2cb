import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PlaceThumbnail } from '../../components/PlaceThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getDistanceMeters, type Coordinates } from '../../domain/geo';
import { NEAREST_PLACE_RADIUS_METERS } from '../../domain/nearestPlace';
import type { Place } from '../../domain/place';
import { useFormatters } from '../../hooks/useFormatters';
import { useLargeText } from '../../hooks/useLargeText';
import { formatPlaceSummary } from '../../i18n/placeFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

export const THUMBNAIL_SIZE = 44;

/** A shorter distance is within the error of any position. */
const MIN_DISTANCE_METERS = 10;

interface PlaceFieldProps {
  place: Place | null;
  position: Coordinates | null;
  isLocating: boolean;
  onPress: () => void;
}

export function PlaceField({
  place,
  position,
  isLocating,
  onPress,
}: PlaceFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const isLargeText = useLargeText();

  if (!place) {
    return (
      <Touchable onPress={onPress} style={styles.row}>
        <View
          style={[styles.placeholder, { backgroundColor: colors.primaryTint }]}
        >
          {isLocating ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon icon={faLocationDot} size={18} color="primary" />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="headline" color="primary">
            {t('visitEditor.place.choose')}
          </Text>
          {isLocating && (
            <Text variant="caption" color="muted">
              {t('visitEditor.place.locating')}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  function formatSubtitle(shownPlace: Place) {
    const meters =
      position && shownPlace.location
        ? getDistanceMeters(position, shownPlace.location)
        : Infinity;
    if (meters > NEAREST_PLACE_RADIUS_METERS) {
      return formatPlaceSummary(shownPlace);
    }
    return meters < MIN_DISTANCE_METERS
      ? t('visitEditor.place.here')
      : t('visitEditor.place.distance', { distance: formatDistance(meters) });
  }

  const subtitle = formatSubtitle(place);
  const changeLabel = (
    <Text variant="callout" color="primary" weight="medium">
      {t('visitEditor.place.change')}
    </Text>
  );
  return (
    <Touchable
      aria-label={t('visitEditor.place.changeLabel', {
        name: place.name,
        subtitle,
      })}
      onPress={onPress}
      style={styles.row}
    >
      <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={isLargeText ? 3 : 2}>
          {place.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
        {isLargeText && changeLabel}
      </View>
      {!isLargeText && changeLabel}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  placeholder: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
  text: { flex: 1 },
});
