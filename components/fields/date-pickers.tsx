import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { dateOf, dayOfDate, type Day } from '@/domain/time/days';
import { useWords } from '@/hooks/use-words';
import { Button } from '../common/button';
import { Sheet } from '../common/sheet';

export type PickerProps<T> = { title: string; value: T; onChange(value: T): void; onClose(): void };
type SystemProps = PickerProps<Date> & { mode: 'date' | 'time' };

function AndroidPicker({ mode, value, onChange, onClose }: SystemProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: 1,
      onChange({ type }, date) {
        onClose();
        if (type === 'set' && date) onChange(date);
      },
    }),
  );
  useEffect(() => void open(), []);
  return null;
}

function IosPicker({ title, mode, value, onChange, onClose }: SystemProps) {
  const { t, language } = useWords();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <DateTimePicker
        mode={mode}
        value={value}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={language === 'ru' ? 'ru-RU' : 'en-GB'}
        themeVariant="light"
        accentColor={colors.navy}
        onChange={(_event, date) => date && onChange(date)}
      />
    </Sheet>
  );
}

const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

export function DayPicker({ value, onChange, ...props }: PickerProps<Day>) {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={dateOf(value)}
      onChange={(date) => onChange(dayOfDate(date))}
    />
  );
}

export function TimePicker({ value, onChange, ...props }: PickerProps<number>) {
  return (
    <SystemPicker
      {...props}
      mode="time"
      value={new Date(2025, 0, 15, 0, value)}
      onChange={(date) => onChange(date.getHours() * 60 + date.getMinutes())}
    />
  );
}
