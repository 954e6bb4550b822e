import { unique, present } from '@/domain/collections';
import { dayAt, zoneOffset } from '@/domain/time/zones';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import type { People } from '@/lib/queries/people';
import { Icon } from '../common/icon';
import { Row } from '../common/layout';
import { Hint } from '../common/text';
import { zoneName } from '../fields/zone-picker';

type Props = { start: number; clientIds: string[]; people: People };

/** What the clocks of clients in other zones show at the start. */
export function ClientTime({ start, clientIds, people }: Props) {
  const { t, format, language } = useWords();
  const ownZone = useTimeZone();
  const zones = unique(present(clientIds.map((id) => people.get(id)?.timeZone))).filter(
    (zone) => zoneOffset(start, zone) !== zoneOffset(start, ownZone),
  );

  return zones.map((zone) => (
    <Row key={zone}>
      <Icon name="globe-outline" size={18} ink="muted" />
      <Hint>
        {t('meeting.clientTime', {
          time: present([
            dayAt(start, zone) !== dayAt(start, ownZone) && format.date(start, 'short', zone),
            format.time(start, zone),
          ]).join(', '),
          zone: zoneName(zone, language),
        })}
      </Hint>
    </Row>
  ));
}
