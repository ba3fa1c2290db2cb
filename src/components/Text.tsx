import { useContext } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { MaxFontScaleContext } from '../theme/MaxFontScaleContext';
import { useTheme } from '../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

/** Text stops growing at this size, so that a scaled title still fits a word on a line. */
const MAX_SCALED_FONT_SIZE = 42;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for ranks, scores and amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        MAX_SCALED_FONT_SIZE / textStyle.fontSize,
      )}
      {...textProps}
      style={[
        textStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
