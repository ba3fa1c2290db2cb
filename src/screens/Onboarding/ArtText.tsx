import type { ComponentProps } from 'react';
import { Text } from '../../components/Text';

/** Text that is part of a picture, and so ignores the text scale. */
export function ArtText(props: ComponentProps<typeof Text>) {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
