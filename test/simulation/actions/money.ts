import { chargesIn, isDirect } from '@/domain/money/charges';
import { debtsIn } from '@/domain/money/totals';

const addressOf = ({ meeting, payer }) => ({ id: meeting.id, payer });

export const moneyActions = {
  'expense.create': ({ dice, any, price, day, label }) => ({
    id: dice.id(),
    fields: { categoryId: any('category').id, amount: price(), date: day(), note: label() },
  }),

  'expense.update': ({ dice, any, price, label }) => ({
    id: any('expense').id,
    patch: dice.oneField({ amount: price(), note: label(), categoryId: any('category').id }),
  }),

  'expense.delete': ({ any }) => ({ id: any('expense').id }),

  'category.create': ({ dice, label }) => ({ id: dice.id(), name: label() }),

  'category.update': ({ dice, any, label }) => ({
    id: any('category', ({ builtIn }) => !builtIn).id,
    patch: dice.oneField({ name: label(), archived: true }),
  }),

  'package.create': ({ dice, any, price, day, instant }) => ({
    id: dice.id(),
    fields: {
      clientId: any('client').id,
      meetingType: dice.pick(['client', 'client', 'group']),
      amount: price() * 2,
      size: dice.between(1, 3),
      paidOn: day(),
      coversFrom: Math.min(instant(), instant()),
    },
  }),

  'package.delete': ({ any }) => ({ id: any('package').id }),

  'price.change': ({ dice, clientIds, price, instant }) => ({
    clientIds: clientIds(2),
    meetingType: dice.pick(['client', 'group']),
    amount: price(),
    from: instant(),
  }),

  'debt.settle': ({ oneOf, all, day }) => ({
    charges: oneOf(debtsIn(all('meeting'))).charges.map(addressOf),
    paidOn: day(),
  }),

  'receipt.mark': ({ dice, oneOf, all }) => {
    const paid = chargesIn(all('meeting'), 'income').filter(({ payment }) => isDirect(payment));
    const packages = all('package').map(({ id }) => ({ id, payer: null }));
    return { incomes: [oneOf([...paid.map(addressOf), ...packages])], issued: dice.chance(0.8) };
  },
};
