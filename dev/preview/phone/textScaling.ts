import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useDeviceSettings } from '../device/settings';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function getScaledStyle(props: TextProps, textScale: number): TextStyle {
  const { fontFamily, fontSize, lineHeight } = StyleSheet.flatten([
    props.style,
  ]);
  const maxScale = props.maxFontSizeMultiplier || Infinity;
  const scale =
    props.allowFontScaling === false ? 1 : Math.min(textScale, maxScale);
  const style: TextStyle = {};
  if (fontSize) {
    style.fontSize = fontSize * scale;
    // Inter stands in for the system font, and Noto for the system's emoji.
    style.fontFamily = 'Inter-Regular, "Noto Color Emoji"';
  }
  if (fontFamily) {
    style.fontFamily = `${fontFamily}, "Noto Color Emoji"`;
  }
  if (lineHeight) {
    style.lineHeight = lineHeight * scale;
  }
  return style;
}

function wrapRender(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const textScale = useDeviceSettings(settings => settings.textScale);
    const style = [props.style, getScaledStyle(props, textScale)];
    return render({ ...props, style }, ref);
  };
}

function updateFontScale(): void {
  Dimensions.get('window').fontScale = useDeviceSettings.getState().textScale;
}

/**
 * Applies the device's text scale as a phone does: to font sizes, line heights and `fontScale`.
 * react-native-web has no font scaling, and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function installTextScaling(): void {
  wrapRender(Text as unknown as ForwardRefComponent);
  wrapRender(TextInput as unknown as ForwardRefComponent);

  updateFontScale();
  // Each resize resets `fontScale`. This listener precedes the app's, so they read the corrected value.
  Dimensions.addEventListener('change', updateFontScale);
  useDeviceSettings.subscribe((settings, previousSettings) => {
    if (settings.textScale !== previousSettings.textScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
