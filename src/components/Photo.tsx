import { Image, type ImageProps } from 'expo-image';
import { useTheme } from '../theme/ThemeProvider';

interface PhotoProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'contentFit' | 'onError' | 'onLoad' | 'style'
> {
  uri: string;
  /** Read by screen readers. Without it, the photo is decorative. */
  label?: string;
}

export function Photo({
  uri,
  label,
  contentFit = 'cover',
  style,
  ...imageProps
}: PhotoProps) {
  const { colors } = useTheme();
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would keep copies of photos that the user has deleted.
      cachePolicy="memory"
      contentFit={contentFit}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      style={[
        contentFit === 'cover' && { backgroundColor: colors.surface },
        style,
      ]}
    />
  );
}
