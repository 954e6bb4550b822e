import { useState } from 'react';
import { timeZones } from '@/constants/time-zones';
import { present, unique } from '@/domain/collections';
import type { Language } from '@/domain/records';
import { fold } from '@/domain/search/words';
import { isTimeZone } from '@/domain/time/zones';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { deviceTimeZone } from '@/lib/session/state';
import { Button } from '../common/button';
import { List } from '../common/list';
import { ListRow } from '../common/list-row';
import { Sheet } from '../common/sheet';
import { Hint } from '../common/text';
import { SearchField } from './search-field';

type Props = {
  value: string | null;
  onChange(zone: string): unknown;
  onClear?(): void;
  onClose(): void;
};

export const zoneName = (zone: string, language: Language) => timeZones[zone]?.[language] ?? zone;

export function ZonePicker({ value, onChange, onClear, onClose }: Props) {
  const { t, format, language } = useWords();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const wanted = typed.trim();
  const matching = unique(present([value, deviceTimeZone(), ...Object.keys(timeZones)])).filter(
    (zone) =>
      fold(`${zone} ${zoneName(zone, 'ru')} ${zoneName(zone, 'en')}`).includes(fold(wanted)),
  );
  const closing = (change: () => unknown) => () => {
    onClose();
    return change();
  };

  return (
    <Sheet
      tall
      title={t('zone.label')}
      onClose={onClose}
      footer={onClear && <Button tone="sand" label={t('zone.same')} onPress={closing(onClear)} />}
    >
      <SearchField label={t('zone.search')} value={typed} onChange={setTyped} />
      <List
        data={!matching.length && wanted.includes('/') && isTimeZone(wanted) ? [wanted] : matching}
        keyExtractor={(zone) => zone}
        ListEmptyComponent={<Hint>{t('zone.none')}</Hint>}
        renderItem={({ item: zone }) => (
          <ListRow
            icon={zone === value ? 'radio-button-on-outline' : 'radio-button-off-outline'}
            label={zoneName(zone, language)}
            end={<Hint>{format.time(now, zone)}</Hint>}
            onPress={closing(() => onChange(zone))}
          />
        )}
      />
    </Sheet>
  );
}
