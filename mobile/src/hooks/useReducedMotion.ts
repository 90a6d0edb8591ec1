import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

export function watchReducedMotion(): void {
  const set = (reduced: boolean) => useReducedMotion.setState(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
}
