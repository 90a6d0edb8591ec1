import Feather from '@expo/vector-icons/Feather';
import { useColors } from '../theme';
import type { Tone } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'ink' }: { name: IconName; size?: number; tone?: Tone }) {
  return <Feather name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
