import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { targetOf } from '@/domain/actions';
import { present } from '@/domain/collections';
import { chargesOf, isDirect, isFromPackage, type Charge } from '@/domain/money/charges';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import type { MeetingDetail } from '@/lib/queries/calendar';
import { Button } from '../common/button';
import { Card, Column, Row } from '../common/layout';
import { Heading, Hint, Text } from '../common/text';
import { DayPicker } from '../fields/date-pickers';
import { FeeSheet, type FeeTerms } from './fee-sheet';
import { MarkButton, PaidButton } from './mark-buttons';
import { PaymentChip } from './payment-chip';

function Attendance({ charge, who }: { charge: Charge; who: string }) {
  const { t } = useWords();
  const [asksFee, setAsksFee] = useState(false);
  const { meeting, payer } = charge;
  const absent = payer in meeting.absences;
  const attend = (absenceFee: number | null, refund = false) =>
    act({ type: 'meeting.attend', target: targetOf(meeting), clientId: payer, absenceFee, refund });
  return (
    <>
      <MarkButton
        grow
        label={t('group.attends')}
        on={!absent}
        onPress={() => (absent ? attend(null) : setAsksFee(true))}
      />
      {asksFee && (
        <FeeSheet
          title={t('group.absent', { name: who })}
          price={meeting.shares![payer]!}
          charges={[charge]}
          onConfirm={({ fee, refund }: FeeTerms) => attend(fee, refund)}
          onClose={() => setAsksFee(false)}
        />
      )}
    </>
  );
}

function PaymentDetails({ charge: { meeting, payer, payment } }: { charge: Charge }) {
  const { t, format } = useWords();
  const { taxEnabled } = usePractice().settings;
  const [picksDay, setPicksDay] = useState(false);
  if (!isDirect(payment) || !taxEnabled || meeting.direction === 'expense') return null;
  const { paidOn, receiptIssued } = payment;
  const label = t('money.paidOn');
  return (
    <Row gap="xs" wrap>
      <Button
        small
        grow
        edits
        tone="quiet"
        icon="calendar-outline"
        aria-label={`${label}: ${format.day(paidOn)}`}
        label={format.day(paidOn)}
        onPress={() => setPicksDay(true)}
      />
      <MarkButton
        grow
        label={t('tax.issued')}
        on={receiptIssued}
        onPress={() =>
          act({
            type: 'receipt.mark',
            incomes: [{ id: meeting.id, payer }],
            issued: !receiptIssued,
          })
        }
      />
      {picksDay && (
        <DayPicker
          title={label}
          value={paidOn}
          onChange={(day) =>
            act({ type: 'meeting.pay', target: targetOf(meeting), payer, paidOn: day })
          }
          onClose={() => setPicksDay(false)}
        />
      )}
    </Row>
  );
}

export function PaymentsCard({
  meeting,
  people,
  packages,
}: Pick<MeetingDetail, 'meeting' | 'people' | 'packages'>) {
  const { t, format, name } = useWords();
  const takesAttendance = meeting.shares !== null && meeting.status !== 'cancelled';
  const charges = chargesOf(meeting).filter(({ state }) => takesAttendance || state !== 'free');
  if (!charges.length) return null;

  return (
    <Card>
      <Row>
        <Heading fill>
          {meeting.direction === 'income' ? t('meeting.payment') : t('direction.expense')}
        </Heading>
        <PaymentChip meeting={meeting} />
      </Row>
      {charges.map((charge, index) => {
        const { payer, payment, amount, isFee, state } = charge;
        const who =
          meeting.clientIds.length > 1 ? name.client(charge.clientId, people) : t('meeting.price');
        const note = present([
          isFee && amount > 0 && t('fee.unpaid.label'),
          isFromPackage(payment) &&
            t('package.place', {
              place: payment.place + 1,
              size: packages.get(payment.packageId)?.size,
            }),
        ]).join(' · ');
        return (
          <Column
            key={payer}
            gap="s"
            role="group"
            aria-label={who}
            style={index > 0 && styles.next}
          >
            <Row top>
              <Text fill>{who}</Text>
              <Text size="strong" ink="navy">
                {format.money(amount)}
              </Text>
            </Row>
            {note ? <Hint>{note}</Hint> : null}
            <Row gap="xs">
              {takesAttendance && <Attendance charge={charge} who={who} />}
              {state !== 'free' && <PaidButton grow charge={charge} />}
            </Row>
            <PaymentDetails charge={charge} />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  next: { paddingTop: space.m, borderTopWidth: 1, borderTopColor: colors.hairline },
});
