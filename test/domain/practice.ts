import { itemSchema, Workspace } from '@/domain/actions';
import { MemoryRows } from '@/domain/actions/memory-rows';
import { previewItem } from '@/domain/actions/preview';
import { byStart } from '@/domain/calendar/meetings';
import { unsavedOccurrences } from '@/domain/calendar/occurrences';
import { derivedId } from '@/domain/ids';
import { chargesOf } from '@/domain/money/charges';
import { balanceOf, totalsOf } from '@/domain/money/totals';
import { blankClient, openingRows, recordSchemas } from '@/domain/records';
import { ANNA, at, MOSCOW, planFor, timeOf } from './actions';

export const firstRows = openingRows({ timeZone: MOSCOW, slug: 'practice', language: 'ru' });

/** Adds a clock, three clients and booking to a store that can `apply` an action at a moment. */
export async function practiceOn(apply) {
  let serial = 0;
  const practice = {
    now: at('03-01 09:00'),
    async do(...actions) {
      for (const action of actions) await apply(action, practice.now, derivedId('item', serial++));
    },
    addClient: (name, fields) =>
      practice.do({
        type: 'client.create',
        id: derivedId(name),
        fields: { ...blankClient, name, ...fields },
      }),
    book: (time, plan, repeat = null) =>
      practice.do({
        type: 'meeting.create',
        id: derivedId('booking', serial),
        booking: { start: at(time), plan: planFor(plan), repeat },
      }),
    /** With no `count`, the series has no end. */
    weekly: (time, count, plan, repeat) =>
      practice.book(time, plan, {
        interval: 1,
        end: count ? { by: 'count', count } : { by: 'never' },
        timeZone: MOSCOW,
        ...repeat,
      }),
  };
  for (const name of ['Анна', 'Борис', 'Вера']) await practice.addClient(name);
  return practice;
}

/** A practice in memory, which checks each action and each row written against its schema. */
export async function newPractice() {
  const rows = new MemoryRows(firstRows);
  const practice = await practiceOn(async (action, now, id) => {
    for (const { after } of await rows.apply(itemSchema.parse({ id, at: now, action }))) {
      if (after.data) recordSchemas[after.kind].parse(after.data);
    }
  });
  const meetings = (end = at('2028-01-01 00:00')) => {
    const stored = rows.all('meeting');
    return [...stored, ...unsavedOccurrences(rows.all('series'), stored, { start: 0, end })]
      .filter(({ hidden }) => !hidden)
      .sort(byStart);
  };
  return Object.assign(practice, {
    rows,
    meetings,
    /** Counted from 1, in order of time. */
    nth: (number) => meetings()[number - 1],
    times: () => meetings().map(timeOf),
    /** Each meeting's charges in roubles, as in `3000 paid`. */
    bills: () =>
      meetings().map((meeting) =>
        chargesOf(meeting)
          .map(({ amount, state }) => `${amount / 100} ${state}`)
          .join(', '),
      ),
    balance: (clientId = ANNA) => balanceOf(clientId, rows.all('meeting'), rows.all('package')),
    totals: () =>
      totalsOf({ meetings: meetings(), expenses: rows.all('expense'), timeZone: MOSCOW }),
    preview: (action) =>
      previewItem(new Workspace(rows), { id: derivedId('preview'), at: practice.now, action }),
  });
}
