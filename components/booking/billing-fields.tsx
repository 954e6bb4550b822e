import { useWatch } from 'react-hook-form';
import { sumOf } from '@/domain/collections';
import { typedAmount } from '@/domain/forms/fields';
import { payerModes, paysSeparately } from '@/domain/forms/meeting';
import { plan } from '@/domain/records';
import { useWords } from '@/hooks/use-words';
import type { People } from '@/lib/queries/people';
import { Button } from '../common/button';
import { Card, Row } from '../common/layout';
import { Segments } from '../common/segments';
import { FormChoice } from '../fields/form-choice';
import { FormText } from '../fields/text-field';
import { evenShares } from './form-values';
import type { BookingForm } from './use-last-plan';

const kopecksIn = (typed = '') => typedAmount().safeParse(typed).data ?? 0;

export function BillingFields({ form, people }: { form: BookingForm; people: People }) {
  const { t, format, name } = useWords();
  const { control, setValue } = form;
  const [clientIds, direction, paidBy, payerId, amount, shares] = useWatch({
    control,
    name: ['clientIds', 'direction', 'paidBy', 'payerId', 'amount', 'shares'],
  });
  const shared = clientIds.length > 1 && direction === 'income';
  const sum = sumOf(clientIds, (id) => kopecksIn(shares[id]));
  const edited = { shouldDirty: true, shouldValidate: true };

  function splitEqually() {
    setValue('shares', evenShares(kopecksIn(amount), clientIds, format), edited);
    form.clearErrors('amount');
  }

  return (
    <>
      <Row top>
        <FormText
          fill
          control={control}
          name="amount"
          inputMode="decimal"
          label={t('booking.amount')}
          placeholder={t('payment.free')}
        />
        <FormChoice
          fill
          control={control}
          name="direction"
          label={t('booking.direction')}
          options={plan.shape.direction.options}
          labelOf={(option) => t(`direction.${option}`)}
        />
      </Row>
      {shared && (
        <FormChoice
          control={control}
          name="paidBy"
          label={t('booking.paidBy')}
          options={payerModes}
          labelOf={(option) => t(`paidBy.${option}`)}
        />
      )}
      {shared && paidBy === 'one' && (
        <Segments
          wraps
          label={t('booking.payer')}
          options={clientIds}
          labelOf={(id) => name.client(id, people)}
          value={clientIds.find((id) => id === payerId) ?? clientIds[0]!}
          onChange={(id) => setValue('payerId', id, edited)}
        />
      )}
      {paysSeparately({ clientIds, direction, paidBy }) && (
        <Card>
          {clientIds.map((id) => (
            <FormText
              key={id}
              control={control}
              name={`shares.${id}`}
              inputMode="decimal"
              placeholder="0"
              label={`${name.client(id, people)}, ₽`}
            />
          ))}
          {sum !== kopecksIn(amount) && (
            <Row wrap>
              <Button
                small
                grow
                tone="sand"
                label={t('booking.splitEqually')}
                onPress={splitEqually}
              />
              {sum > 0 && (
                <Button
                  small
                  grow
                  tone="quiet"
                  label={t('booking.useSum', { sum: format.money(sum) })}
                  onPress={() => setValue('amount', format.plainAmount(sum), edited)}
                />
              )}
            </Row>
          )}
        </Card>
      )}
    </>
  );
}
