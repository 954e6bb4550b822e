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
import { FeeSheet, type FeeTerms } from './fee-sheet';

export function CancelButton({ meeting, series }: Pick<MeetingDetail, 'meeting' | 'series'>) {
  const { t } = useWords();
  const { noticeHours } = usePractice().settings;
  const now = useNow();
  const { chooseScope, askRefund } = useBulkQuestions();
  const [afterFee, setAfterFee] = useState<((terms: FeeTerms) => Promise<unknown>) | null>(null);
  const withClient = meeting.direction === 'income' && meeting.clientIds.length > 0;

  const late = withClient && meeting.amount > 0 && isLateToCancel(meeting, now, noticeHours);
  const cancelThis = (terms: FeeTerms) =>
    act({ type: 'meeting.cancel', target: targetOf(meeting), ...terms });

  async function cancel() {
    const way = await chooseScope(t('cancel.scope'), meeting, cancellationsOf(meeting, series));
    if (!way) return;
    const { action } = way;
    if (action.type !== 'series.end') return setAfterFee(() => cancelThis);

    const rest = way.meetings.filter(({ id }) => !late || id !== meeting.id);
    const refund = await askRefund(rest);
    if (refund === undefined) return;
    const refundIds = refund ? rest.filter(hasDirectPayment).map(({ id }) => id) : [];
    const endSeries = async () =>
      (await act({ ...action, refundIds }, { text: t('cancel.seriesDone') })) && goBack();
    if (!late) return endSeries();
    setAfterFee(
      () => async (terms: FeeTerms) =>
        (!(terms.fee || terms.refund) || (await cancelThis(terms))) && endSeries(),
    );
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
      {afterFee && (
        <FeeSheet
          title={t('cancel.title')}
          price={meeting.amount}
          charges={chargesOf(meeting)}
          asksNoShow={withClient && now >= meeting.start}
          suggestion={late ? t('cancel.late', { hours: noticeHours }) : undefined}
          onConfirm={afterFee}
          onClose={() => setAfterFee(null)}
        />
      )}
    </>
  );
}
