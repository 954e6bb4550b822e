import { targetOf } from '@/domain/actions';
import { isDirect, pricesOf } from '@/domain/money/charges';
import { DAY, HOUR, plusDays } from '@/domain/time/days';

const isScheduled = ({ status }) => status === 'scheduled';
const repeats = ({ occurrence }) => occurrence;

export const calendarActions = {
  'meeting.create': ({ dice, booking, clientIds }) => ({
    id: dice.id(),
    booking: booking(clientIds(dice.pick([0, 1, 1, 1, 3, 3]))),
  }),

  'meeting.update': ({ dice, meeting, instant, price, label, clientIds }) => ({
    target: targetOf(meeting()),
    patch: dice.oneField({
      start: instant(),
      amount: price(),
      title: label(),
      durationMin: dice.between(51, 600),
      clientIds: clientIds(2),
    }),
  }),

  'meeting.hold': ({ meeting }) => {
    const chosen = meeting(({ status }) => status !== 'cancelled');
    return { target: targetOf(chosen), held: isScheduled(chosen) };
  },

  'meeting.pay': ({ dice, meeting, day }) => {
    const chosen = meeting();
    const { payer } = dice.pick(pricesOf(chosen));
    return {
      target: targetOf(chosen),
      payer,
      paidOn: isDirect(chosen.payments[payer]) ? null : day(),
    };
  },

  'meeting.attend': ({ dice, meeting }) => {
    const group = meeting(({ shares }) => shares);
    const clientId = dice.pick(group.clientIds);
    const absenceFee = dice.pick([null, 0, 500_00, group.shares[clientId]]);
    return { target: targetOf(group), clientId, absenceFee };
  },

  'meeting.cancel': ({ dice, meeting }) => {
    const chosen = meeting(isScheduled);
    const fee = dice.pick([0, 0, 600_00, chosen.amount]);
    return { target: targetOf(chosen), fee, noShow: dice.chance(0.3), refund: dice.chance(0.5) };
  },

  'meeting.restore': ({ meeting }) => ({
    target: targetOf(meeting(({ status }) => status === 'cancelled')),
  }),

  'meeting.remove': ({ meeting }) => ({ target: targetOf(meeting()) }),

  'series.edit': ({ dice, meeting, price, label, seriesEnd }) => {
    const {
      occurrence: { seriesId, slot },
      start,
    } = meeting(repeats);
    return {
      id: seriesId,
      slot,
      fromSlot: dice.pick([0, slot]),
      patch: {},
      ...dice.oneField({
        patch: dice.oneField({ amount: price(), title: label() }),
        move: { from: start, to: start + dice.between(-3, 9) * DAY + HOUR },
        interval: dice.between(1, 3),
        end: seriesEnd(),
      }),
    };
  },

  'series.end': ({ dice, meeting }) => {
    const { id, occurrence } = meeting(repeats);
    return { id: occurrence.seriesId, fromSlot: occurrence.slot, refundIds: dice.pick([[], [id]]) };
  },

  'timeOff.create': ({ dice, day, label, meeting }) => {
    const from = day();
    return {
      timeOff: { id: dice.id(), from, to: plusDays(from, dice.between(0, 7)), note: label() },
      cancel: [{ target: targetOf(meeting(isScheduled)), refund: dice.chance(0.5) }],
    };
  },

  'timeOff.delete': ({ any }) => ({ id: any('timeOff').id }),
};
