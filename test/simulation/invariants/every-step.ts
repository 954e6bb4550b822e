// `rows` is what a device shows or the server holds, and `model` is the same items applied in
// memory. Only a device has a `view`, and the `earlier` one that was last checked.
import { deepStrictEqual, ok } from 'node:assert';
import { parseCursor } from '@/domain/api/sync';
import { filterValues, present } from '@/domain/collections';
import { ownEntryId } from '@/domain/ids';
import { isDirect } from '@/domain/money/charges';
import { journalKinds, linksOf } from '@/domain/records';
import { epochOf, firstRevisionOf } from '@/server/accounts/account';
import { assertSameRows, isDeleted, live } from '../rows';

function assertNoRepeat(values, what) {
  const repeated = values.find((value, index) => values.indexOf(value) !== index);
  ok(repeated === undefined, `${what}: ${repeated}`);
}

export function showsServerRowsPlusOutbox({ rows, model }) {
  assertSameRows(rows, model.rows);
}

export function cursorNeverFallsOrSkips({ world, account, earlier, view }) {
  if (!view.cursor) return ok(!earlier.cursor && !view.held.size, 'Rows are held with no cursor');
  const [was, now] = [parseCursor(earlier.cursor ?? '0:0'), parseCursor(view.cursor)];
  ok(now.epoch > was.epoch || (now.epoch === was.epoch && now.revision >= was.revision), 'It fell');

  const expected = new Map(account.history.get(now.revision));
  const restoredSince = now.epoch !== epochOf(world.practiceOf(account).account);
  for (const { id, kind, revision } of expected.values()) {
    if (view.held.has(id) || !journalKinds.includes(kind)) continue;
    const isStillToCome =
      restoredSince ||
      revision <= view.backfill?.upTo ||
      account.rows.get(id).revision > now.revision;
    if (isStillToCome) expected.delete(id);
  }
  const hasJustOffered = now.revision < firstRevisionOf(now.epoch);
  for (const row of view.held.values()) {
    const isOffered = hasJustOffered && row.revision > now.revision;
    const isFromRestoredJournal = restoredSince && journalKinds.includes(row.kind);
    if (isOffered || isFromRestoredJournal) expected.set(row.id, row);
  }
  assertSameRows(view.held, expected);
}

export function itemsTakeEffectOnceAndInOrder({ account: { applied }, arrived }) {
  assertNoRepeat(
    applied.map(({ id }) => id),
    'Applied twice',
  );
  for (const item of arrived) {
    const overtaker = applied
      .slice(0, applied.indexOf(item))
      .find(
        (other) =>
          other.phone === item.phone &&
          other.order > item.order &&
          other.action.type !== 'client.erase' &&
          other.rowIds.some((id) => item.rowIds.includes(id)),
      );
    ok(!overtaker, `${overtaker?.id} overtook ${item.id}`);
  }
}

export function itemsLeaveOnlyForAReason({ world, earlier, view }) {
  for (const { id } of earlier.outbox) {
    if (view.outbox.some((item) => item.id === id)) continue;
    const { discarded, firstAppliedAfterRestores } = world.items.get(id);
    ok(discarded || firstAppliedAfterRestores !== undefined, `${id} vanished`);
  }
}

export function noHalfOfAnActionIsVisible({ account, rows, view, model }) {
  if (view?.cursor) {
    ok(account.history.has(parseCursor(view.cursor).revision), 'The cursor is inside a commit');
  } else if (!view && model) {
    ok(
      model.effects.every(({ changes }) => changes),
      'A refused item has a receipt',
    );
    assertSameRows(rows, model.rows);
  }
  // A first sync brings the journal newest first, so there a file may come before its entry.
  const mayComeLater = (row, id) =>
    view && (row.kind === 'attachment' || row.kind === 'draft' || id === row.data.copyOf);
  for (const row of rows.values()) {
    const absent = linksOf(row).find((id) => !rows.has(id) && !mayComeLater(row, id));
    ok(!absent, `${row.kind} ${row.id} links to ${absent}, which the account doesn't have`);
  }
}

export function nothingIsDoubled({ world, rows }) {
  const meetings = live(rows, 'meeting');
  const slots = present(meetings.map(({ occurrence }) => occurrence));
  assertNoRepeat(
    slots.map(({ seriesId, slot }) => `${seriesId}/${slot}`),
    'Two meetings in a slot',
  );

  // Only a conversion gives a client an e-mail or a meeting a link, and each inquiry has its own.
  assertNoRepeat(
    present(live(rows, 'client').map(({ email }) => email)),
    'Two clients of an inquiry',
  );
  const booked = [
    ...meetings.filter(({ occurrence }) => !occurrence),
    ...live(rows, 'series').map(({ rules }) => rules[0]?.plan),
  ];
  assertNoRepeat(present(booked.map((plan) => plan?.videoLink)), 'Two first meetings');

  const linked = live(rows, 'entry').filter(({ meetingId, copyOf }) => meetingId && !copyOf);
  const wasTakenAway = (id) =>
    [...world.items.values()].some(
      ({ action }) => action.id === id && (action.type === 'entry.delete' || 'meeting' in action),
    );
  const own = linked.filter(
    ({ id, meetingId }) =>
      linked.some((other) => other.id !== id && other.meetingId === meetingId) &&
      !wasTakenAway(id) &&
      [0, 1, 2, 3].some((generation) => id === ownEntryId(meetingId, generation)),
  );
  assertNoRepeat(
    own.map(({ meetingId }) => meetingId),
    'Two own entries of a meeting',
  );
}

export function seriesEditsSpareHeldMeetings({ model }) {
  // A place that the edit frees in a package may go to a held meeting that was unpaid.
  const withoutPlaces = (meeting) => ({
    ...meeting,
    payments: filterValues(meeting.payments, isDirect),
  });
  for (const { action, changes } of model?.effects ?? []) {
    if (!action.type.startsWith('series.')) continue;
    for (const { before, after } of changes ?? []) {
      if (before?.data?.status === 'held')
        deepStrictEqual(withoutPlaces(after.data), withoutPlaces(before.data));
    }
  }
}

export function deletedStaysDeletedAndAccountsStayApart({
  world,
  account,
  before,
  rows,
  earlier,
  view,
}) {
  const [was, now] = view ? [earlier.held, view.held] : [before, rows];
  for (const { id, kind, data } of was.values())
    ok(
      data || isDeleted(now, id) || (now.has(id) && now.get(id).kind !== kind),
      `${kind} ${id} is back`,
    );

  for (const { id, kind, data } of rows.values()) {
    if (!data || (kind !== 'inquiry' && !journalKinds.includes(kind))) continue;
    const owners = [data.clientId, data.entryId, ...(data.clientIds ?? [])];
    ok(!owners.some((owner) => isDeleted(rows, owner)), `${kind} ${id} outlived its owner`);
  }

  const content =
    view?.store ?? JSON.stringify([...rows.values()].filter((row) => row !== before.get(row.id)));
  for (const other of world.accounts) {
    ok(other === account || !content.includes(`"${other.name}-`), 'It has text of another account');
  }
}
