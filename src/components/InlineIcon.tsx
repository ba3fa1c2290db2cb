import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { Icon, type IconProps } from './Icon';

/** A larger icon would take too much width from its text. */
const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends Required<IconProps> {
  /** Centres the icon on the first line of adjacent text of this variant, instead of on all its lines. */
  firstLineVariant?: TextVariant;
}

/** An icon that grows with the text beside it. */
export function InlineIcon({
  size,
  firstLineVariant,
  ...iconProps
}: InlineIconProps) {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, useContext(MaxFontScaleContext));
  const icon = (
    <Icon {...iconProps} size={size * Math.min(textScale, MAX_ICON_SCALE)} />
  );
  if (!firstLineVariant) {
    return icon;
  }
  const height = TEXT_STYLES[firstLineVariant].lineHeight * textScale;
  return <View style={[styles.firstLine, { height }]}>{icon}</View>;
}

const styles = StyleSheet.create({
  firstLine: { alignSelf: 'flex-start', justifyContent: 'center' },
});
