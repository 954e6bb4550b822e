import { useTranslation } from 'react-i18next';
import { isFromPackage, type Charge } from '@/domain/money/charges';
import type { Meeting } from '@/domain/records';
import { useMeetingMarks } from '@/hooks/use-meeting-marks';
import { openClient } from '@/lib/navigation';
import { Button } from '../common/button';

type MarkProps = { label: string; on: boolean; grow?: boolean; onPress(): unknown };

export function MarkButton({ on, ...props }: MarkProps) {
  return (
    <Button
      {...props}
      small
      edits
      role="checkbox"
      aria-checked={on}
      tone={on ? 'success' : 'quiet'}
      icon={on ? 'checkmark-circle' : 'ellipse-outline'}
    />
  );
}

export function HeldButton({ meeting, grow }: { meeting: Meeting; grow?: boolean }) {
  const { t } = useTranslation();
  const { toggleHeld } = useMeetingMarks();
  return (
    <MarkButton
      grow={grow}
      label={t('meeting.held')}
      on={meeting.status === 'held'}
      onPress={() => toggleHeld(meeting)}
    />
  );
}

export function PaidButton({ charge, grow }: { charge: Charge; grow?: boolean }) {
  const { t } = useTranslation();
  const { togglePaid } = useMeetingMarks();
  if (isFromPackage(charge.payment)) {
    return (
      <Button
        small
        grow={grow}
        tone="success"
        icon="albums-outline"
        label={t('package.from')}
        onPress={() => openClient(charge.clientId!)}
      />
    );
  }
  return (
    <MarkButton
      grow={grow}
      label={t('payment.paid')}
      on={charge.state === 'paid'}
      onPress={() => togglePaid(charge)}
    />
  );
}
