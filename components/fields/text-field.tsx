import { createContext, use, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { fieldStyles, Labelled, type LabelProps } from './labelled';

type Props = LabelProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, problem, fill, style, ...input }: Props) {
  return (
    <Labelled label={label} hint={hint} problem={problem} fill={fill}>
      <TextInput
        aria-label={label}
        // A browser would otherwise remember clients' names in its own, unencrypted, autofill.
        autoComplete="off"
        placeholderTextColor={colors.muted}
        {...input}
        style={[
          fieldStyles.box,
          fieldStyles.typing,
          input.multiline && styles.multiline,
          Boolean(problem) && fieldStyles.wrong,
          style,
        ]}
      />
    </Labelled>
  );
}

/** What a form tells its text fields: what Enter does, and whether anything may be typed. */
export const FormInputs = createContext<Pick<TextInputProps, 'onSubmitEditing' | 'readOnly'>>({});

export type Bound<Values extends FieldValues> = {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Props & Bound<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...use(FormInputs)}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
      {...props}
    />
  );
}

export const plainText = { autoCapitalize: 'none', autoCorrect: false } as const;

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });
