import { useWatch } from 'react-hook-form';
import { feeChoices, feeForm } from '@/domain/forms/meeting';
import { isDirect, type Charge } from '@/domain/money/charges';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { Sheet } from '../common/sheet';
import { FormChoice, FormSwitch } from '../fields/form-choice';
import { FormText } from '../fields/text-field';

export type FeeTerms = { fee: number; noShow: boolean; refund: boolean };

type Props = {
  title: string;
  price: number;
  charges: Charge[];
  suggestion?: string;
  asksNoShow?: boolean;
  onConfirm(terms: FeeTerms): Promise<unknown>;
  onClose(): void;
};

/** Asks what a missed meeting costs. A fee is only ever suggested, never chosen for her. */
export function FeeSheet({
  title,
  price,
  charges,
  suggestion,
  asksNoShow,
  onConfirm,
  onClose,
}: Props) {
  const { t, format } = useWords();
  const paidDirectly = charges.some(({ payment }) => isDirect(payment));
  // Keeping what some members of a group paid must not put the others in debt, so it sets no fee.
  const paidBySome = paidDirectly && charges.some(({ payment }) => !payment);
  const situation = paidDirectly
    ? 'paid'
    : charges.every(({ payment }) => payment)
      ? 'package'
      : 'unpaid';
  const form = useSchemaForm(feeForm(price), {
    choice: paidDirectly && price ? null : 'none',
    part: format.plainAmount(Math.round(price / 2)),
    noShow: false,
  });
  const [choice, noShow] = useWatch({ control: form.control, name: ['choice', 'noShow'] });

  function confirm({ fee, ...rest }: Omit<FeeTerms, 'refund'>) {
    onClose();
    return onConfirm({ ...rest, fee: paidBySome ? 0 : fee, refund: paidDirectly && fee === 0 });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={noShow ? t('cancel.confirmNoShow') : t('common.confirm')}
          onPress={() => form.handleSubmit(confirm)()}
        />
      }
    >
      {asksNoShow && <FormSwitch control={form.control} name="noShow" label={t('cancel.noShow')} />}
      {suggestion ? <Notice text={suggestion} /> : null}
      {price > 0 && (
        <FormChoice
          control={form.control}
          name="choice"
          label={t(`fee.${situation}.label`)}
          hint={
            situation === 'unpaid' && choice === 'whole'
              ? t('cancel.willBeOwed', { amount: format.money(price) })
              : undefined
          }
          options={feeChoices.filter((option) => option !== 'part' || !paidBySome)}
          labelOf={(option) => t(`fee.${situation}.${option}`)}
        />
      )}
      {choice === 'part' && (
        <FormText
          control={form.control}
          name="part"
          inputMode="decimal"
          label={t('money.amount')}
          hint={paidDirectly ? t('cancel.restReturned') : undefined}
        />
      )}
    </Sheet>
  );
}
