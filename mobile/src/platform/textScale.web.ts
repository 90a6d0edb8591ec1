import { StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;

/** React Native for Web sets text in pixels, which ignore the browser's font size. This follows it as a phone would. */
export function scaledText(style: StyleProp<TextStyle>, limits: TextProps = {}): StyleProp<TextStyle> {
  if (scale === 1 || limits.allowFontScaling === false) return style;
  const factor = Math.min(scale, limits.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
