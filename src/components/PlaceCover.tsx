import type { StyleProp, ViewStyle } from 'react-native';
import { getPlaceEmoji } from '../domain/cuisines';
import { getPlaceTint } from '../theme/placeTints';
import { PlaceImage, type PicturedPlace } from './PlaceImage';
import { Tablecloth } from './tableSetting/Tablecloth';
import { TableSetting } from './tableSetting/TableSetting';

/** The emoji of a restaurant without a cuisine, which would put a plate on the plate. */
const TABLEWARE_EMOJI = getPlaceEmoji({ category: 'restaurant', cuisines: [] });

interface PlaceCoverProps {
  place: PicturedPlace;
  height: number;
  /** For a cover that is too small to need the full photo. */
  usesThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A full-width picture: the place's cover photo, else its avatar, else its emoji on a laid table. */
export function PlaceCover({
  place,
  height,
  usesThumbnail,
  style,
}: PlaceCoverProps) {
  const avatarFileName =
    place.avatar?.kind === 'photo' ? place.avatar.fileName : undefined;
  const coverFileName = usesThumbnail
    ? place.cover?.thumbnailFileName
    : place.cover?.fileName;
  return (
    <PlaceImage
      place={place}
      fileName={coverFileName ?? avatarFileName}
      renderEmoji={emoji => (
        <>
          <Tablecloth stripeColor={getPlaceTint(place).stripeColor} />
          <TableSetting
            emoji={emoji === TABLEWARE_EMOJI ? '📍' : emoji}
            hasCutlery={place.category === 'restaurant'}
            initialHeight={height}
          />
        </>
      )}
      style={[{ height }, style]}
    />
  );
}
