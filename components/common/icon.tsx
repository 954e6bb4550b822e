import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, layout } from '@/constants/theme';
import type { Ink } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;
type Props = { name: IconName; size?: number; ink?: Ink };

export function Icon({ name, size = layout.icon, ink = 'navy' }: Props) {
  return <Ionicons name={name} size={size} color={colors[ink]} aria-hidden />;
}
