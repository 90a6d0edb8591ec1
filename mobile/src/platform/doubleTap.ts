import type { NativeTouchEvent } from 'react-native';

/** From one lift of the finger to the next. */
const DOUBLE_TAP_MS = 350;

/** Goes by when the screen was touched, however long the first tap's screen took to draw. */
export const followsAtOnce = (tap: NativeTouchEvent, lastTimestamp: number) =>
  tap.timestamp - lastTimestamp < DOUBLE_TAP_MS;
