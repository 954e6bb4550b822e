import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { meetingTypes } from '@/domain/records';
import { FormChoice } from './form-choice';
import type { Bound } from './text-field';

export function FormMeetingType<Values extends FieldValues>(field: Bound<Values>) {
  const { t } = useTranslation();
  return (
    <FormChoice
      {...field}
      wraps
      label={t('booking.type')}
      options={meetingTypes}
      labelOf={(type) => t(`meetingType.${type}`)}
    />
  );
}
