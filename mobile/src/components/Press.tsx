import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { haptic } from '../platform/haptics';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export type PressProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** No shrink and no haptic, for wide rows and for controls that give their own feedback. */
  quiet?: boolean;
};

/** The base of everything tappable. It is a button unless given another role. */
export function Press({ style, quiet, disabled, onPress, ...rest }: PressProps) {
  const [pressed] = useState(() => new Animated.Value(0));
  const still = useReducedMotion() || quiet;
  const springTo = (toValue: number) =>
    Animated.spring(pressed, {
      toValue,
      speed: 40,
      bounciness: 0,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  const between = (idle: number, down: number) =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [idle, down] });

  return (
    <SpringPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      onPress={(event) => {
        if (!quiet) haptic('press');
        onPress?.(event);
      }}
      style={[
        style,
        { opacity: disabled ? 0.45 : between(1, 0.75) },
        !still && { transform: [{ scale: between(1, 0.96) }] },
      ]}
    />
  );
}
