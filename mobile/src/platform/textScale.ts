import { useWindowDimensions, type StyleProp, type TextProps, type TextStyle } from 'react-native';

/** How much larger than usual the user has set their text. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const scaledText = (style: StyleProp<TextStyle>, _limits?: TextProps) => style;
