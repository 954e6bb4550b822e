import { Refusal, type Action } from '@/domain/actions';
import { previewItem, type Preview } from '@/domain/actions/preview';
import { endOf, intersects, planOf, spanOf } from '@/domain/calendar/meetings';
import { sameJson } from '@/domain/collections';
import { derivedId } from '@/domain/ids';
import { isDirect } from '@/domain/money/charges';
import type { Meeting, MeetingType, Plan } from '@/domain/records';
import { DAY, includesDay } from '@/domain/time/days';
import { dayAt } from '@/domain/time/zones';
import type { Reader } from '../db/database';
import { recordById, workspaceOf } from '../db/records';
import { timeOffIn } from './calendar';
import { meetingsIn, meetingsOfClient } from './meetings';
import { peopleOf } from './people';

export type Clashes = Awaited<ReturnType<typeof readClashes>>;

type Proposal = {
  starts: number[];
  durationMin: number;
  /** The meetings being moved, which can't overlap themselves. */
  ownIds: string[];
};

export async function readClashes(
  reader: Reader,
  { starts, durationMin, ownIds }: Proposal,
  timeZone: string,
) {
  const [first, last] = [starts[0], starts.at(-1)];
  if (first === undefined || last === undefined)
    return { meetings: [], timeOff: [], people: await peopleOf(reader, []) };
  const spans = starts.map((start) => spanOf({ start, durationMin }));
  const around = await meetingsIn(reader, {
    start: first - DAY,
    end: endOf({ start: last, durationMin }),
  });
  const meetings = around.filter(
    (meeting) =>
      meeting.status !== 'cancelled' &&
      !ownIds.includes(meeting.id) &&
      spans.some(
        (span) => Math.abs(span.start - meeting.start) <= DAY && intersects(meeting, span),
      ),
  );
  const days = starts.map((start) => dayAt(start, timeZone));
  const away = await timeOffIn(reader, { from: days[0]!, to: days.at(-1)! });
  const timeOff = away.filter((range) => days.some((day) => includesDay(range, day)));
  return { meetings, timeOff, people: await peopleOf(reader, meetings) };
}

type Wish = { type: MeetingType; clientIds: string[]; start: number };

/** The plan of the last such meeting with the same people, at the price that holds on `start`. */
export async function readLastPlan(
  reader: Reader,
  { type, clientIds, start }: Wish,
  now: number,
): Promise<Plan | null> {
  const [clientId] = clientIds;
  const history = clientId
    ? await meetingsOfClient(reader, clientId, now, 1)
    : await meetingsIn(reader, { start: now - 60 * DAY, end: now + 14 * DAY });
  const isAlike = (meeting: Meeting) =>
    meeting.type === type && sameJson([...meeting.clientIds].sort(), [...clientIds].sort());
  const alike = history.filter(isAlike);
  const last = alike.filter((meeting) => meeting.start <= start).at(-1) ?? alike[0];
  if (!last) return null;

  const announced =
    type === 'client' &&
    clientIds.length === 1 &&
    (await recordById(reader, 'client', clientId))?.newPrice;
  const applies =
    announced &&
    start >= announced.from &&
    (last.start < announced.from ||
      Object.values(last.payments).some(
        (paid) => isDirect(paid) && Date.parse(paid.paidOn) <= announced.setAt,
      ));
  return { ...planOf(last), ...(applies && { amount: announced.amount, shares: null }) };
}

/** Null if the action would be refused. */
export const readPreview = async (
  reader: Reader,
  action: Action | null,
  now: number,
): Promise<Preview | null> =>
  action &&
  previewItem(workspaceOf(reader), { id: derivedId('preview'), at: now, action }).catch(
    (error: unknown) => (error instanceof Refusal ? null : Promise.reject(error)),
  );
