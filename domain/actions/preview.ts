import { byStart, planOf } from '../calendar/meetings';
import { END_OF_TIME, startOfSlot, unsavedOccurrences } from '../calendar/occurrences';
import { byId, present, sameJson, unique } from '../collections';
import type { Meeting, Series } from '../records';
import { DAY } from '../time/days';
import { applyItem, type Item } from '.';
import type { Workspace } from './workspace';

/** `before` is missing for a meeting that is added, and `after` for one that is taken away. */
export type MeetingChange = { before?: Meeting; after?: Meeting; meeting: Meeting };
/** With `endless`, a series with no end changes too, and only its coming year is listed. */
export type Preview = { changes: MeetingChange[]; endless: boolean };

const essence = (meeting?: Meeting) =>
  meeting && [meeting.start, meeting.status, planOf(meeting), Object.keys(meeting.payments)];

function calendarOf(series: Series[], stored: Meeting[], horizon: number) {
  const all = [...stored, ...unsavedOccurrences(series, stored, { start: 0, end: horizon })];
  return byId(all.filter((meeting) => !meeting.hidden));
}

/** Tries an item in a workspace that is then thrown away, and lists the meetings it would change. */
export async function previewItem(rows: Workspace, item: Item): Promise<Preview> {
  const changes = await applyItem(rows, item);
  const seriesChanges = changes.filter(({ after }) => after.kind === 'series');
  const meetingChanges = changes.filter(({ after }) => after.kind === 'meeting');
  const touched = new Set(meetingChanges.map(({ after }) => after.id));
  const untouched: Meeting[] = [];
  for (const { after } of seriesChanges) {
    untouched.push(
      ...(await rows.linkedTo('meeting', after.id)).filter(({ id }) => !touched.has(id)),
    );
  }

  const seriesAt = (side: 'before' | 'after') =>
    present(seriesChanges.map((change) => change[side]?.data as Series));
  const openStarts = [...seriesAt('before'), ...seriesAt('after')].flatMap((series) =>
    series.rules
      .filter((rule) => rule.lastSlot === null)
      .map((rule) => startOfSlot(series, rule, rule.firstSlot)),
  );
  const horizon = openStarts.length ? Math.max(item.at, ...openStarts) + 365 * DAY : END_OF_TIME;
  const [was, now] = (['before', 'after'] as const).map((side) =>
    calendarOf(
      seriesAt(side),
      [...untouched, ...present(meetingChanges.map((change) => change[side]?.data as Meeting))],
      horizon,
    ),
  ) as [Map<string, Meeting>, Map<string, Meeting>];

  const changed = unique([...was.keys(), ...now.keys()])
    .map((id) => ({
      before: was.get(id),
      after: now.get(id),
      meeting: (now.get(id) ?? was.get(id))!,
    }))
    .filter(({ before, after }) => !sameJson(essence(before), essence(after)))
    .sort((a, b) => byStart(a.meeting, b.meeting));
  return { changes: changed, endless: openStarts.length > 0 };
}
