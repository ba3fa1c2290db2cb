import type { StyleProp, ViewStyle } from 'react-native';
import { PlaceImage, type PicturedPlace } from './PlaceImage';

const MAX_EMOJI_SIZE = 88;

interface PlaceCoverProps {
  place: PicturedPlace;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A full-width picture: the place's cover photo, else its avatar, else its emoji. */
export function PlaceCover({ place, height, style }: PlaceCoverProps) {
  const avatarFileName =
    place.avatar?.kind === 'photo' ? place.avatar.fileName : undefined;
  return (
    <PlaceImage
      place={place}
      fileName={place.cover?.fileName ?? avatarFileName}
      emojiSize={Math.min(height * 0.45, MAX_EMOJI_SIZE)}
      style={[{ height }, style]}
    />
  );
}
