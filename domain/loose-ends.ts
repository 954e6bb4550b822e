import { isUnmarked } from './calendar/meetings';
import { groupBy, sumOf } from './collections';
import { isFromPackage } from './money/charges';
import type { Debt } from './money/totals';
import type { Client, Meeting, Package } from './records';
import { DAY } from './time/days';

/** How far back Home looks for meetings that still need something. */
export const LOOK_BACK = 60 * DAY;
const NOTE_LOOK_BACK = 14 * DAY;

/** A dismissal is filed under `key`, which changes when there is new cause to speak up. */
export type LooseEnd = { key: string } & (
  | { kind: 'unmarked' | 'noNote'; meeting: Meeting }
  | { kind: 'debt'; debt: Debt }
  | { kind: 'package'; clientId: string; left: number }
  | { kind: 'unbooked'; clientId: string }
);

type Practice = {
  now: number;
  /** Those of the last LOOK_BACK. */
  recent: Meeting[];
  meetingsWithNotes: ReadonlySet<string>;
  debts: Debt[];
  activeClients: Client[];
  /** Of the active clients. */
  packages: Package[];
  booked: { has(clientId: string): boolean };
  sessionsHeld: ReadonlyMap<string, number>;
};

export const wantsNote = (meeting: Meeting, now: number) =>
  meeting.status === 'held' && meeting.clientIds.length > 0 && meeting.start > now - NOTE_LOOK_BACK;

function packagesRunningOut({ packages, recent }: Practice): LooseEnd[] {
  const inUse = new Set(
    recent.flatMap(({ payments }) =>
      Object.values(payments)
        .filter(isFromPackage)
        .map(({ packageId }) => packageId),
    ),
  );
  return [
    ...groupBy(packages, ({ clientId, meetingType }) => `${clientId} ${meetingType}`).values(),
  ].flatMap((own) => {
    const left = sumOf(own, ({ size, spent }) => size - spent);
    const latest = own.reduce((a, b) => (b.createdAt > a.createdAt ? b : a));
    const worthSaying = latest.spent > 0 && (left === 1 || (left === 0 && inUse.has(latest.id)));
    return worthSaying
      ? [{ kind: 'package', key: `package:${latest.id}`, clientId: latest.clientId, left }]
      : [];
  });
}

export function looseEndsOf(practice: Practice): LooseEnd[] {
  const { now, recent, meetingsWithNotes, debts, activeClients, booked, sessionsHeld } = practice;
  const about = (kind: 'unmarked' | 'noNote') => (meeting: Meeting) => ({
    kind,
    key: `${kind}:${meeting.id}`,
    meeting,
  });
  const underWay = new Set(
    recent
      .filter((meeting) => meeting.status === 'scheduled' && !isUnmarked(meeting, now))
      .flatMap(({ clientIds }) => clientIds),
  );
  return [
    ...recent.filter((meeting) => isUnmarked(meeting, now)).map(about('unmarked')),
    ...recent
      .filter((meeting) => wantsNote(meeting, now) && !meetingsWithNotes.has(meeting.id))
      .map(about('noNote')),
    ...debts.map((debt) => ({
      kind: 'debt' as const,
      key: `debt:${debt.clientId}:${debt.charges.at(-1)?.meeting.id}`,
      debt,
    })),
    ...packagesRunningOut(practice),
    ...activeClients
      .filter(({ id }) => !booked.has(id) && !underWay.has(id))
      .map(({ id }) => ({
        kind: 'unbooked' as const,
        key: `unbooked:${id}:${sessionsHeld.get(id) ?? 0}`,
        clientId: id,
      })),
  ];
}
