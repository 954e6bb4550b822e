import { endOf, intersects } from '@/domain/calendar/meetings';
import type { Meeting } from '@/domain/records';
import type { Day } from '@/domain/time/days';
import { spanOfDays, wallTime } from '@/domain/time/zones';

/** Where a meeting is drawn: minutes from midnight, and its lane among those it clashes with. */
export type Block = { meeting: Meeting; from: number; to: number; lane: number; lanes: number };

const MINUTES_A_DAY = 24 * 60;
/** A shorter block would have no room for a name or a finger. */
const SHORTEST_BLOCK = 45;

export function layOutDay(meetings: readonly Meeting[], day: Day, timeZone: string): Block[] {
  const span = spanOfDays({ from: day, to: day }, timeZone);
  const blocks: Block[] = [];
  let cluster: Block[] = [];

  for (const meeting of meetings.filter((each) => intersects(each, span))) {
    const starts = meeting.start < span.start ? 0 : wallTime(meeting.start, timeZone).minutes;
    const ends =
      endOf(meeting) >= span.end ? MINUTES_A_DAY : wallTime(endOf(meeting), timeZone).minutes;
    const from = Math.min(starts, MINUTES_A_DAY - SHORTEST_BLOCK);
    const busyLanes = cluster.filter(({ to }) => to > from).map(({ lane }) => lane);
    if (!busyLanes.length) cluster = [];
    let lane = 0;
    while (busyLanes.includes(lane)) lane++;

    const block = { meeting, from, to: Math.max(ends, from + SHORTEST_BLOCK), lane, lanes: 1 };
    blocks.push(block);
    cluster.push(block);
    const lanes = Math.max(...cluster.map((each) => each.lane)) + 1;
    for (const each of cluster) each.lanes = lanes;
  }
  return blocks;
}
