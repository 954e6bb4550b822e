import * as z from 'zod';
import { isUnmarked } from '@/domain/calendar/meetings';
import { present } from '@/domain/collections';
import { paymentStates } from '@/domain/money/charges';
import { totalOf } from '@/domain/money/totals';
import { day } from '@/domain/records/fields';
import { monthOf } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useNow, useToday } from '@/hooks/use-now';
import { useTimeZone } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { openMeeting } from '@/lib/navigation';
import { readCharges } from '@/lib/queries/money';
import { EmptyState } from '../common/empty-state';
import { cardStyle, Row } from '../common/layout';
import { List } from '../common/list';
import { ListRow } from '../common/list-row';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { PaidButton } from '../meetings/mark-buttons';

export function ChargesScreen(params: { month?: string; payment?: string }) {
  const { t, format, name } = useWords();
  const month = monthOf(day.catch(useToday()).parse(`${params.month}-01`));
  const state = z.enum(paymentStates).catch('unpaid').parse(params.payment);
  const live = useLive(readCharges, month, state, useTimeZone());
  const now = useNow();

  return (
    <Screen
      fixed
      title={t(`payment.${state}`)}
      subtitle={`${format.month(month)} · ${format.money(totalOf(live.data?.charges ?? []))}`}
    >
      <Loaded live={live}>
        {({ charges, people }) => (
          <List
            data={charges}
            keyExtractor={({ meeting, payer }) => meeting.id + payer}
            ListEmptyComponent={<EmptyState icon="wallet-outline" title={t('money.noCharges')} />}
            renderItem={({ item: charge }) => (
              <Row style={cardStyle}>
                <ListRow
                  fill
                  end={null}
                  label={
                    charge.meeting.shares
                      ? `${name.client(charge.clientId, people)} · ${t(`meetingType.${charge.meeting.type}`)}`
                      : name.meeting(charge.meeting, people)
                  }
                  detail={present([
                    format.moment(charge.meeting.start),
                    format.money(charge.amount),
                    charge.isFee && t('fee.unpaid.label'),
                    isUnmarked(charge.meeting, now) && t('meeting.unmarked'),
                  ]).join(' · ')}
                  onPress={() => openMeeting(charge.meeting)}
                />
                <PaidButton charge={charge} />
              </Row>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
