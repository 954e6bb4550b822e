import { byStart } from '../calendar/meetings';
import { nextUnsaved } from '../calendar/occurrences';
import { byId, unique, withoutKey } from '../collections';
import { splitEvenly } from '../money/amounts';
import { isFromPackage, pricesOf } from '../money/charges';
import { linksOf, type Meeting, type Package, type Plan, type Row } from '../records';
import type { Workspace } from './workspace';

/** The payer under which a package could pay for a plan, if it can. */
function payerFor(bought: Package, plan: Plan) {
  if (plan.direction !== 'income' || plan.type !== bought.meetingType) return undefined;
  return pricesOf(plan).find(({ clientId, price }) => clientId === bought.clientId && price > 0)
    ?.payer;
}

function isSpent(meeting: Meeting, payer: string) {
  const fee = meeting.status === 'cancelled' ? meeting.fee : meeting.absences[payer];
  return fee === undefined ? meeting.status === 'held' : fee > 0;
}

/** A place taken away and dealt again must leave its row as it was, key order included. */
const inKeyOrder = (payments: Meeting['payments']) =>
  Object.fromEntries(Object.entries(payments).sort(([a], [b]) => (a < b ? -1 : 1)));

/**
 * Spent places stay where they are. The rest are dealt afresh to the client's earliest unpaid
 * meetings, which is how a cancellation gives its place back and no place is ever used twice.
 */
async function dealPlaces(rows: Workspace, clientId: string) {
  const packages = await rows.linkedTo('package', clientId);
  if (!packages.length) return;
  packages.sort((a, b) => a.coversFrom - b.coversFrom || a.createdAt - b.createdAt);
  const series = await rows.linkedTo('series', clientId);
  const meetings = byId(await rows.linkedTo('meeting', clientId));
  // An occurrence stored without this client is not among their meetings, yet its slot is taken.
  const occurrences: Meeting[] = [];
  for (const { id } of series) occurrences.push(...(await rows.linkedTo('meeting', id)));
  const save = (meeting: Meeting) => {
    meetings.set(meeting.id, meeting);
    rows.put('meeting', meeting);
  };

  const spent = new Map(packages.map(({ id }) => [id, new Set<number>()]));
  for (const meeting of [...meetings.values()]) {
    for (const [payer, payment] of Object.entries(meeting.payments)) {
      if (!isFromPackage(payment)) continue;
      const places = spent.get(payment.packageId);
      if (!places) continue;
      if (isSpent(meeting, payer) && !places.has(payment.place)) places.add(payment.place);
      else save({ ...meeting, payments: withoutKey(meeting.payments, payer) });
    }
  }

  for (const bought of packages) {
    const taken = spent.get(bought.id)!;
    const free = splitEvenly(bought.amount, bought.size)
      .map((amount, place) => ({ packageId: bought.id, place, amount }))
      .filter(({ place }) => !taken.has(place));
    const unsaved = () =>
      nextUnsaved(series, [...occurrences, ...meetings.values()], {
        from: bought.coversFrom,
        count: free.length,
        suits: (plan) => payerFor(bought, plan) !== undefined,
      });
    const candidates = free.length ? [...meetings.values(), ...unsaved()].sort(byStart) : [];
    for (const meeting of candidates) {
      const payer = payerFor(bought, meeting);
      if (!payer || meeting.start < bought.coversFrom || meeting.status === 'cancelled') continue;
      if (payer in meeting.payments || payer in meeting.absences) continue;
      const place = free.shift();
      if (!place) break;
      if (isSpent(meeting, payer)) taken.add(place.place);
      save({ ...meeting, payments: inKeyOrder({ ...meeting.payments, [payer]: place }) });
    }
    rows.put('package', { ...bought, spent: taken.size });
  }
}

/** Frees the places of packages that are gone or no longer fit the meeting, as it was edited. */
export async function releaseMisfits(rows: Workspace, meeting: Meeting) {
  let { payments } = meeting;
  for (const [payer, payment] of Object.entries(payments)) {
    if (!isFromPackage(payment)) continue;
    const bought = await rows.find('package', payment.packageId);
    if (!bought || payerFor(bought, meeting) !== payer) payments = withoutKey(payments, payer);
  }
  if (payments !== meeting.payments) rows.put('meeting', { ...meeting, payments });
}

/** The clients whose packages a change to this row can affect. */
export function packageHolders(row: Row | undefined) {
  if (row?.kind === 'meeting') return row.data?.clientIds ?? [];
  return row?.kind === 'series' || row?.kind === 'package' ? linksOf(row) : [];
}

/** Fetches in three queries, however many the clients, what dealing their places will read. */
export async function preloadPackages(rows: Workspace, clientIds: string[]) {
  await rows.preloadLinked('package', clientIds);
  const holders: string[] = [];
  for (const id of unique(clientIds))
    if ((await rows.linkedTo('package', id)).length) holders.push(id);
  await rows.preloadLinked('series', holders);
  const series = await Promise.all(holders.map((id) => rows.linkedTo('series', id)));
  await rows.preloadLinked('meeting', [...holders, ...series.flat().map(({ id }) => id)]);
}

/** Runs after every action, so that no action has to think of packages. */
export async function settlePackages(rows: Workspace) {
  const changes = await rows.changes();
  for (const { after } of changes) {
    if (after.kind === 'meeting' && after.data) await releaseMisfits(rows, after.data);
  }
  const clientIds = unique(
    changes.flatMap(({ before, after }) => [before, after].flatMap(packageHolders)),
  );
  await preloadPackages(rows, clientIds);
  for (const clientId of clientIds.sort()) await dealPlaces(rows, clientId);
}
