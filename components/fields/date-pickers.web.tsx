// A browser's own pickers follow its locale, not the app's: Sunday first, AM and PM.
import { useState } from 'react';
import { chunks } from '@/domain/collections';
import { monthOf, plusMonths, type Day } from '@/domain/time/days';
import { useWords } from '@/hooks/use-words';
import { Button } from '../common/button';
import { IconButton } from '../common/icon-button';
import { Row } from '../common/layout';
import { MonthGrid } from '../common/month-grid';
import { Segments } from '../common/segments';
import { Sheet } from '../common/sheet';
import { Stepper } from '../common/stepper';
import type { PickerProps } from './date-pickers';
import { Labelled } from './labelled';

export function DayPicker({ title, value, onChange, onClose }: PickerProps<Day>) {
  const { t, format } = useWords();
  const [month, setMonth] = useState(monthOf(value));
  const step = (months: number) => setMonth(plusMonths(month, months));

  function choose(day: Day) {
    onChange(day);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row gap="none">
        <IconButton
          repeats
          icon="play-back-outline"
          label={t('picker.yearBack')}
          onPress={() => step(-12)}
        />
        <Stepper fill label={format.month(month)} onStep={step} />
        <IconButton
          repeats
          icon="play-forward-outline"
          label={t('picker.yearOn')}
          onPress={() => step(12)}
        />
      </Row>
      <MonthGrid month={month} chosen={value} onChoose={choose} />
    </Sheet>
  );
}

const steps = (count: number, size: number) =>
  chunks(
    Array.from({ length: count }, (_, index) => index * size),
    6,
  );

export function TimePicker({ title, value, onChange, onClose }: PickerProps<number>) {
  const { t } = useWords();
  const [hour, minute] = [Math.floor(value / 60), value % 60];
  const dials = [
    {
      label: t('picker.hour'),
      rows: steps(24, 1),
      prefix: '',
      chosen: hour,
      choose: (next: number) => onChange(next * 60 + minute),
    },
    {
      label: t('picker.minutes'),
      rows: steps(12, 5),
      prefix: ':',
      chosen: minute,
      choose: (next: number) => onChange(hour * 60 + next),
    },
  ];
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {dials.map(({ label, rows, prefix, chosen, choose }) => (
        <Labelled key={label} label={label}>
          {rows.map((options) => (
            <Segments
              key={options[0]}
              label={label}
              options={options}
              labelOf={(option) => prefix + String(option).padStart(2, '0')}
              value={chosen}
              onChange={choose}
            />
          ))}
        </Labelled>
      ))}
    </Sheet>
  );
}
