import { targetOf } from '@/domain/actions';
import { derivedId, textHash } from '@/domain/ids';
import { WHOLE } from '@/domain/records';
import { wallTime } from '@/domain/time/zones';

export const MOSCOW = 'Europe/Moscow';
export const [ANNA, BORIS, VERA] = ['Анна', 'Борис', 'Вера'].map((name) => derivedId(name));

/** A Moscow time of 2027, as in `03-01 10:00`, or of the year given in front. 1 March is a Monday. */
export const at = (time) =>
  Date.parse(`${time.length > 11 ? '' : '2027-'}${time.replace(' ', 'T')}+03:00`);

export function timeOf({ start }) {
  const { day, minutes } = wallTime(start, MOSCOW);
  return `${day.replace('2027-', '')} ${new Date(minutes * 60_000).toISOString().slice(11, 16)}`;
}

export const planFor = (fields = {}) => ({
  type: 'client',
  title: null,
  clientIds: [ANNA],
  durationMin: 50,
  videoLink: null,
  direction: 'income',
  amount: 3000_00,
  payerId: null,
  shares: null,
  ...fields,
});

export const GROUP = {
  type: 'group',
  clientIds: [ANNA, BORIS, VERA],
  amount: 4000_00,
  shares: { [ANNA]: 1500_00, [BORIS]: 1500_00, [VERA]: 1000_00 },
};

const on = (type, meeting, fields) => ({ type, target: targetOf(meeting), ...fields });

export const hold = (meeting, held = true) => on('meeting.hold', meeting, { held });
export const update = (meeting, patch) => on('meeting.update', meeting, { patch });
export const restore = (meeting) => on('meeting.restore', meeting);
export const remove = (meeting) => on('meeting.remove', meeting);
export const pay = (meeting, { payer = WHOLE, paidOn = '2027-03-01' } = {}) =>
  on('meeting.pay', meeting, { payer, paidOn });
export const cancel = (meeting, terms) =>
  on('meeting.cancel', meeting, { fee: 0, noShow: false, refund: false, ...terms });
export const absent = (meeting, clientId, absenceFee = 0) =>
  on('meeting.attend', meeting, { clientId, absenceFee });

const fromSlot = ({ occurrence }, scope) => (scope === 'all' ? 0 : occurrence.slot);

/** `scope` is `following` or `all`; `to` is the new start of the meeting that she has open. */
export const editSeries = (meeting, scope, { to, ...edit }) => ({
  type: 'series.edit',
  id: meeting.occurrence.seriesId,
  slot: meeting.occurrence.slot,
  fromSlot: fromSlot(meeting, scope),
  patch: {},
  ...(to && { move: { from: meeting.start, to } }),
  ...edit,
});

export const endSeries = (meeting, scope, refundIds = []) => ({
  type: 'series.end',
  id: meeting.occurrence.seriesId,
  fromSlot: fromSlot(meeting, scope),
  refundIds,
});

export const buyPackage = (fields = {}) => ({
  type: 'package.create',
  id: derivedId('package', JSON.stringify(fields)),
  fields: {
    clientId: ANNA,
    meetingType: 'client',
    amount: 11_000_00,
    size: 4,
    paidOn: '2027-03-01',
    coversFrom: at('03-01 00:00'),
    ...fields,
  },
});

export const newPrice = (amount, from, fields) => ({
  type: 'price.change',
  clientIds: [ANNA],
  meetingType: 'client',
  amount,
  from,
  ...fields,
});

export const takeTimeOff = (from, to, meetings = [], refund = false) => ({
  type: 'timeOff.create',
  timeOff: { id: derivedId(from, to), from, to, note: '' },
  cancel: meetings.map((meeting) => ({ target: targetOf(meeting), refund })),
});

export const spend = (categoryId, amount, date) => ({
  type: 'expense.create',
  id: derivedId(categoryId, date),
  fields: { categoryId, amount, date, note: '' },
});

export const writeEntry = (body, meeting) => ({
  type: 'entry.save',
  id: derivedId('entry', body),
  owner: {
    clientId: ANNA,
    meeting: meeting ? targetOf(meeting) : null,
    createdAt: at('03-01 09:00'),
  },
  body,
  version: 0,
  baseHash: textHash(''),
});
