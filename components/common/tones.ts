import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { Ink } from './text';

export const grounds = StyleSheet.create({
  navy: { backgroundColor: colors.navy },
  sand: { backgroundColor: colors.sand },
  quiet: { backgroundColor: colors.quiet },
  card: { backgroundColor: colors.card },
  success: { backgroundColor: colors.successGround },
  danger: { backgroundColor: colors.dangerGround },
  plain: { backgroundColor: colors.clear },
});
export type Tone = keyof typeof grounds;

export const inkOn: Record<Tone, Ink> = {
  navy: 'onNavy',
  sand: 'navy',
  quiet: 'navy',
  card: 'navy',
  success: 'success',
  danger: 'danger',
  plain: 'navy',
};
