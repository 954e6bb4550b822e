import { useTranslation } from 'react-i18next';
import { paymentSummary } from '@/domain/money/charges';
import type { Meeting } from '@/domain/records';
import { Chip } from '../common/chip';

const tones = { paid: 'success', unpaid: 'danger', expected: 'quiet', free: 'quiet' } as const;

export function PaymentChip({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const { state, paid, of } = paymentSummary(meeting);
  if (state === 'free' && meeting.status === 'cancelled') return null;
  return (
    <Chip
      tone={tones[state]}
      label={of > 1 ? t('payment.some', { paid, of }) : t(`payment.${state}`)}
    />
  );
}
