import { useWatch } from 'react-hook-form';
import { endings } from '@/domain/forms/meeting';
import type { Repeat } from '@/domain/records';
import { useWords } from '@/hooks/use-words';
import { Notice } from '../common/notice';
import { FormDay } from '../fields/date-fields';
import { FormChoice, FormSwitch } from '../fields/form-choice';
import { FormText } from '../fields/text-field';
import { ruleInWords } from '../meetings/rule-in-words';
import type { BookingForm } from './use-last-plan';

type Props = { form: BookingForm; repeat: Repeat | null; inSeries: boolean };

export function RepeatFields({ form: { control }, repeat, inSeries }: Props) {
  const words = useWords();
  const { t } = words;
  const [repeats, endBy, day, minutes] = useWatch({
    control,
    name: ['repeats', 'endBy', 'day', 'minutes'],
  });
  return (
    <>
      <FormSwitch
        control={control}
        name="repeats"
        label={inSeries ? t('booking.changeRepeat') : t('booking.repeats')}
      />
      {repeats && (
        <>
          <FormText
            control={control}
            name="interval"
            inputMode="numeric"
            label={t('booking.interval')}
          />
          <FormChoice
            control={control}
            name="endBy"
            label={t('booking.endBy')}
            options={endings}
            labelOf={(option) => t(`endBy.${option}`)}
          />
          {endBy === 'date' && (
            <FormDay control={control} name="until" label={t('common.lastDay')} />
          )}
          {endBy === 'count' && (
            <FormText
              control={control}
              name="count"
              inputMode="numeric"
              label={t('booking.count')}
            />
          )}
          {repeat && (
            <Notice
              tone="quiet"
              icon="repeat-outline"
              text={ruleInWords(words, { day, minutes }, repeat)}
            />
          )}
        </>
      )}
    </>
  );
}
