import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space, typeScale } from '@/constants/theme';
import { Column } from '../common/layout';
import { Text } from '../common/text';

export type LabelProps = {
  label: string;
  hint?: string;
  /** The name of a problem, as the schemas give it. */
  problem?: string;
  fill?: boolean;
};

function FieldProblem({ problem }: { problem?: string }) {
  const { t } = useTranslation();
  if (!problem) return null;
  const [name, limit] = problem.split(':');
  return (
    <Text size="detail" ink="danger" role="alert">
      {t([`field.${name}` as 'field.invalid', 'field.invalid'], { limit })}
    </Text>
  );
}

export function Labelled({
  label,
  hint,
  problem,
  fill,
  children,
}: LabelProps & { children: ReactNode }) {
  return (
    <Column gap="xs" fill={fill}>
      <Text size="label" ink="muted">
        {label}
      </Text>
      {children}
      <FieldProblem problem={problem} />
      {hint && !problem ? (
        <Text size="detail" ink="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  typing: { fontSize: typeScale.body.fontSize, color: colors.text },
  wrong: { borderColor: colors.danger },
});
