import { useState } from 'react';
import { targetOf } from '@/domain/actions';
import { isLateToCancel } from '@/domain/calendar/meetings';
import { cancellationsOf } from '@/domain/forms/scoped-edits';
import { hasDirectPayment, chargesOf } from '@/domain/money/charges';
import { useBulkQuestions } from '@/hooks/use-bulk-questions';
import { useNow } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { goBack } from '@/lib/navigation';
import type { MeetingDetail } from '@/lib/queries/calendar';
import { Button } from '../common/button';
import { FeeSheet } from './fee-sheet';

export function CancelButton({ meeting, series }: Pick<MeetingDetail, 'meeting' | 'series'>) {
  const { t } = useWords();
  const { noticeHours } = usePractice().settings;
  const now = useNow();
  const { chooseScope, askRefund } = useBulkQuestions();
  const [asksFee, setAsksFee] = useState(false);
  const withClient = meeting.direction === 'income' && meeting.clientIds.length > 0;

  async function cancel() {
    const way = await chooseScope(t('cancel.scope'), meeting, cancellationsOf(meeting, series));
    if (!way) return;
    if (way.action.type !== 'series.end') return setAsksFee(true);
    const refund = await askRefund(way.meetings);
    if (refund === undefined) return;
    const refundIds = refund ? way.meetings.filter(hasDirectPayment).map(({ id }) => id) : [];
    if (await act({ ...way.action, refundIds }, { text: t('cancel.seriesDone') })) goBack();
  }

  return (
    <>
      <Button
        edits
        tone="danger"
        icon="close-circle-outline"
        label={t('cancel.action')}
        onPress={cancel}
      />
      {asksFee && (
        <FeeSheet
          title={t('cancel.title')}
          price={meeting.amount}
          charges={chargesOf(meeting)}
          asksNoShow={withClient && now >= meeting.start}
          suggestion={
            withClient && meeting.amount > 0 && isLateToCancel(meeting, now, noticeHours)
              ? t('cancel.late', { hours: noticeHours })
              : undefined
          }
          onConfirm={(terms) =>
            act({ type: 'meeting.cancel', target: targetOf(meeting), ...terms })
          }
          onClose={() => setAsksFee(false)}
        />
      )}
    </>
  );
}
