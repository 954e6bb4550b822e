import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBeforeLeaving } from '@/hooks/use-before-leaving';
import { useReadOnly } from '@/hooks/use-now';
import { useSubmit } from '@/hooks/use-submit';
import { useWide } from '@/hooks/use-wide';
import { confirmDanger, wordProblem } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';
import { FormInputs } from '../fields/text-field';
import { Button } from './button';
import { Notice } from './notice';
import { Screen, type ScreenProps } from './screen';

type Props<Input extends FieldValues, Output> = ScreenProps & {
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves to whether it saved. If not, the form stays as it is. */
  onSave(values: Output): Promise<boolean>;
  onSaved?(): void;
  saveLabel?: string;
};

export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSave,
  onSaved = goBack,
  saveLabel,
  footer,
  ...screen
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const label = saveLabel ?? t('common.save');
  const saved = useRef(false);
  const readOnly = useReadOnly();
  const wide = useWide();

  useBeforeLeaving(
    isDirty,
    async () =>
      saved.current ||
      confirmDanger({
        title: t('form.leaveTitle'),
        label: t('form.leave'),
        cancelLabel: t('form.stay'),
      }),
  );

  const { submit, error } = useSubmit(form, async (values) => {
    if (saved.current) return;
    saved.current = await onSave(values);
    if (saved.current) onSaved();
  });

  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          {error ? <Notice tone="danger" text={wordProblem(error)} /> : null}

          <Button
            edits
            label={label}
            aria-label={label}
            detail={Object.keys(errors).length ? t('form.check') : undefined}
            repeats
            onPress={submit}
          />
        </>
      }
    >
      {/* On a phone the return key only puts the keyboard away. */}
      <FormInputs value={{ readOnly, onSubmitEditing: wide ? submit : undefined }}>
        {screen.children}
      </FormInputs>
    </Screen>
  );
}
