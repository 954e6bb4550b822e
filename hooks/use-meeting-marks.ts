import { selectionAsync } from 'expo-haptics';
import { targetOf, type Action } from '@/domain/actions';
import { present } from '@/domain/collections';
import { isDirect, type Charge } from '@/domain/money/charges';
import type { Debt } from '@/domain/money/totals';
import type { Meeting } from '@/domain/records';
import { act } from '@/lib/editing';
import { ask } from '@/lib/feedback';
import { useToday } from './use-now';
import { useWords } from './use-words';

export function useMeetingMarks() {
  const { t, format } = useWords();
  const today = useToday();
  return {
    toggleHeld(meeting: Meeting) {
      const held = meeting.status !== 'held';
      const action = { type: 'meeting.hold', target: targetOf(meeting), held } as const;
      void selectionAsync();
      return act(action, {
        text: held ? t('meeting.heldDone') : t('meeting.heldUndone'),
        undo: { ...action, held: !held },
      });
    },

    togglePaid({ meeting, payer, payment }: Charge) {
      const paidOn = isDirect(payment) ? payment.paidOn : null;
      const action = {
        type: 'meeting.pay',
        target: targetOf(meeting),
        payer,
        paidOn: paidOn ? null : today,
      } as const;
      void selectionAsync();
      return act(action, {
        text: paidOn ? t('meeting.paidUndone') : t('meeting.paidDone'),
        undo: present<Action>([
          { ...action, paidOn },
          isDirect(payment) && {
            type: 'receipt.mark',
            incomes: [{ id: meeting.id, payer }],
            issued: payment.receiptIssued,
          },
        ]),
      });
    },

    async settleDebt({ amount, charges }: Debt, debtor: string) {
      const agreed = await ask({
        title: debtor,
        lines: charges.map(
          (charge) => `${format.moment(charge.meeting.start)} · ${format.money(charge.amount)}`,
        ),
        choices: [{ label: t('money.settleAll', { amount: format.money(amount) }), value: true }],
      });
      if (!agreed) return;
      await act(
        {
          type: 'debt.settle',
          paidOn: today,
          charges: charges.map(({ meeting, payer }) => ({ id: meeting.id, payer })),
        },
        { text: t('meeting.paidDone') },
      );
    },
  };
}
