import { useQuery } from '@tanstack/react-query';
import { present } from '@/domain/collections';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { Chip } from '../common/chip';
import { EmptyState } from '../common/empty-state';
import { Card, Row } from '../common/layout';
import { List } from '../common/list';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Hint, Text } from '../common/text';

export function StaffLogScreen() {
  const { t, format } = useWords();
  const { api } = usePractice().device;
  const log = useQuery({ queryKey: ['staff log'], queryFn: api.staffLog });
  return (
    <Screen fixed title={t('staff.title')} subtitle={t('staff.hint')}>
      <Loaded live={log}>
        {({ visits }) => (
          <List
            data={visits}
            ListEmptyComponent={
              <EmptyState
                icon="shield-checkmark-outline"
                title={t('staff.empty')}
                text={t('staff.emptyText')}
              />
            }
            renderItem={({ item: { action, allowed, staff, at, reason } }) => (
              <Card gap="xs">
                <Row top>
                  <Text size="strong" fill>
                    {t(`staffAction.${action}`)}
                  </Text>
                  {!allowed && <Chip tone="danger" label={t('staff.refused')} />}
                </Row>
                {reason ? <Text size="small">{reason}</Text> : null}
                <Hint>{present([staff, format.moment(at)]).join(' · ')}</Hint>
              </Card>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
