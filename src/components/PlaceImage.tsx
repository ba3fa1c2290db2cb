import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getPlaceEmoji } from '../domain/cuisines';
import type { Place } from '../domain/place';
import { useMediaUri } from '../store/useMediaUri';
import { useTheme } from '../theme/ThemeProvider';
import { Emoji } from './Emoji';
import { Photo } from './Photo';

const CATEGORY_TINTS = {
  restaurant: 'amberTint',
  cafe: 'amberTint',
  bar: 'lavenderTint',
} as const;

/** A saved place, or a draft that has no avatar and no cover yet. */
export type PicturedPlace = Pick<Place, 'cuisines' | 'category'> &
  Partial<Pick<Place, 'avatar' | 'cover'>>;

interface PlaceImageProps {
  place: PicturedPlace;
  fileName: string | undefined;
  emojiSize: number;
  style: StyleProp<ViewStyle>;
}

/** The photo `fileName`, or the place's emoji on a tint if there is no photo or it cannot be loaded. */
export function PlaceImage({
  place,
  fileName,
  emojiSize,
  style,
}: PlaceImageProps) {
  const { colors } = useTheme();
  const getMediaUri = useMediaUri();
  const [failedFileName, setFailedFileName] = useState<string>();
  const emoji =
    place.avatar?.kind === 'emoji' ? place.avatar.emoji : getPlaceEmoji(place);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: colors[CATEGORY_TINTS[place.category]] },
        style,
      ]}
    >
      {fileName && fileName !== failedFileName ? (
        <Photo
          uri={getMediaUri(fileName)}
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Emoji emoji={emoji} size={emojiSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
