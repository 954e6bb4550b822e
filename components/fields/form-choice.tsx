import { useController, type FieldValues } from 'react-hook-form';
import { Segments } from '../common/segments';
import { SwitchRow } from '../common/switch-row';
import { Labelled, type LabelProps } from './labelled';
import type { Bound } from './text-field';

type Props<Option> = LabelProps & {
  options: readonly Option[];
  labelOf(option: Option): string;
  wraps?: boolean;
};

export function FormChoice<Values extends FieldValues, Option extends string>({
  control,
  name,
  label,
  hint,
  fill,
  ...segments
}: Props<Option> & Bound<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} fill={fill} problem={fieldState.error?.message}>
      <Segments {...segments} label={label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: LabelProps & Bound<Values>) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow repeats label={label} detail={hint} value={field.value} onChange={field.onChange} />
  );
}
