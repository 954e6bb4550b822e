import { useQuery } from '@tanstack/react-query';
import type { Device } from '@/domain/api/account';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { confirmDanger } from '@/lib/feedback';
import { Button } from '../common/button';
import { Chip } from '../common/chip';
import { Folded } from '../common/folded';
import { Icon } from '../common/icon';
import { Card, Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Hint, Text } from '../common/text';

function DeviceCard({ device, onChanged }: { device: Device; onChanged(): unknown }) {
  const { t, format } = useWords();
  const { api } = usePractice().device;
  const { id, platform, state, current, signedInAt, lastSeenAt } = device;
  const ways = [
    {
      lost: false,
      label: t('devices.signOut'),
      text: t('devices.signOutText'),
    },
    {
      lost: true,
      label: t('devices.lost'),
      text: t('devices.lostText'),
    },
  ].filter(({ lost }) => !current && (state === 'active' || (lost && state !== 'lost')));

  async function signOut({ lost, label, text }: (typeof ways)[number]) {
    if (await confirmDanger({ title: `${label}?`, text, label: t('common.confirm') }))
      await api.signOutDevice(id, lost).then(() => onChanged());
  }

  return (
    <Card gap="s">
      <Row wrap>
        <Icon name={platform === 'web' ? 'laptop-outline' : 'phone-portrait-outline'} />
        <Text size="strong" fill>
          {t(`platform.${platform}`)}
        </Text>
        <Chip
          tone={current ? 'sand' : state === 'lost' ? 'danger' : 'quiet'}
          label={current ? t('devices.current') : t(`deviceState.${state}`)}
        />
      </Row>
      <Hint>
        {t('devices.seen', { signedIn: format.date(signedInAt), seen: format.moment(lastSeenAt) })}
      </Hint>
      {ways.length > 0 && (
        <Row wrap>
          {ways.map((way) => (
            <Button
              key={way.label}
              small
              grow
              tone={way.lost ? 'danger' : 'sand'}
              label={way.label}
              onPress={() => signOut(way)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function DevicesScreen() {
  const { t } = useWords();
  const { api } = usePractice().device;
  const list = useQuery({ queryKey: ['devices'], queryFn: api.devices });
  return (
    <Screen title={t('devices.title')} subtitle={t('devices.hint')}>
      <Loaded live={list}>
        {({ devices }) => (
          <Folded items={devices} first={10}>
            {(device) => <DeviceCard key={device.id} device={device} onChanged={list.refetch} />}
          </Folded>
        )}
      </Loaded>
    </Screen>
  );
}
