import { RADII } from '../theme/tokens';
import { PlaceImage, type PicturedPlace } from './PlaceImage';

function getThumbnailFileName({ avatar, cover }: PicturedPlace) {
  if (avatar) {
    return avatar.kind === 'photo' ? avatar.fileName : undefined;
  }
  return cover?.thumbnailFileName;
}

interface PlaceThumbnailProps {
  place: PicturedPlace;
  size?: number;
}

/** A square with the place's avatar, else its cover photo, else its emoji. */
export function PlaceThumbnail({ place, size = 48 }: PlaceThumbnailProps) {
  const borderRadius = Math.min(RADII.md, size / 4);
  return (
    <PlaceImage
      place={place}
      fileName={getThumbnailFileName(place)}
      emojiSize={size / 2}
      style={{ width: size, height: size, borderRadius }}
    />
  );
}
