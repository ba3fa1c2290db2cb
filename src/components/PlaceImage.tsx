import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getPlaceEmoji } from '../domain/cuisines';
import type { Place } from '../domain/place';
import { useMediaUri } from '../store/useMediaUri';
import { getPlaceTint } from '../theme/placeTints';
import { useTheme } from '../theme/ThemeProvider';
import { Emoji } from './Emoji';
import { Photo } from './Photo';

/** A saved place, or a draft that has no avatar and no cover yet. */
export type PicturedPlace = Pick<Place, 'cuisines' | 'category'> &
  Partial<Pick<Place, 'avatar' | 'cover'>>;

type PlaceImageProps = {
  place: PicturedPlace;
  fileName: string | undefined;
  style: StyleProp<ViewStyle>;
} & ({ emojiSize: number } | { renderEmoji: (emoji: string) => ReactNode });

/** The photo `fileName`, or the place's emoji on a tint if there is no photo or it cannot be loaded. */
export function PlaceImage({
  place,
  fileName,
  style,
  ...emojiProps
}: PlaceImageProps) {
  const { colors } = useTheme();
  const getMediaUri = useMediaUri();
  const [failedFileName, setFailedFileName] = useState<string>();
  const emoji =
    place.avatar?.kind === 'emoji' ? place.avatar.emoji : getPlaceEmoji(place);
  const emojiContent =
    'renderEmoji' in emojiProps ? (
      emojiProps.renderEmoji(emoji)
    ) : (
      <Emoji emoji={emoji} size={emojiProps.emojiSize} />
    );
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: colors[getPlaceTint(place).fill] },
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
        emojiContent
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
