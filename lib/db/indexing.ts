// What the store derives from a row. Changing any of it needs a migration that derives it again.
import { attendeesOf } from '@/domain/calendar/meetings';
import { END_OF_TIME, startOfSlot } from '@/domain/calendar/occurrences';
import { present, unique } from '@/domain/collections';
import { chargesIn, isDirect } from '@/domain/money/charges';
import { linksOf, type Inquiry, type Kind, type Meeting, type Row } from '@/domain/records';
import { yearOf } from '@/domain/time/days';

export const labels = {
  link: (kind: Kind, target: string) => `${kind}/${target}`,
  received: (year: number) => `received/${year}`,
  inquiries: (status: Inquiry['status']) => `inquiries/${status}`,
  unpaid: 'unpaid',
  notUploaded: 'not-uploaded',
  conflicted: 'conflicted',
};

export const counters = { held: 'held/', inquiries: 'inquiries/' };

const moneyLabels = (meeting: Meeting) =>
  chargesIn([meeting], 'income').map(({ state, payment }) =>
    isDirect(payment)
      ? labels.received(yearOf(payment.paidOn))
      : state === 'unpaid' && labels.unpaid,
  );

type Facts = { at: number; until?: number; labels?: (string | false)[]; counted?: string[] };

function factsOf({ kind, data }: Row): Facts | null {
  if (!data) return null;
  switch (kind) {
    case 'meeting':
      return {
        at: data.start,
        labels: moneyLabels(data),
        counted: attendeesOf(data).map((id) => counters.held + id),
      };
    case 'series':
      return {
        at: Math.min(
          END_OF_TIME,
          ...data.rules.map((rule) => startOfSlot(data, rule, rule.firstSlot)),
        ),
        until: Math.max(
          0,
          ...data.rules.map((rule) =>
            rule.lastSlot === null ? END_OF_TIME : startOfSlot(data, rule, rule.lastSlot),
          ),
        ),
      };
    case 'timeOff':
      return { at: Date.parse(data.from), until: Date.parse(data.to) };
    case 'expense':
      return { at: Date.parse(data.date) };
    case 'package':
      return { at: Date.parse(data.paidOn) };
    case 'inquiry':
      return {
        at: data.receivedAt,
        labels: [labels.inquiries(data.status)],
        counted: [counters.inquiries + data.status],
      };
    case 'entry':
      return { at: data.createdAt, labels: [data.copyOf !== null && labels.conflicted] };
    case 'attachment':
      return { at: data.createdAt, labels: [data.storageKey === null && labels.notUploaded] };
    default:
      return { at: 'createdAt' in data ? data.createdAt : 0 };
  }
}

export function indexOf(row: Row | undefined) {
  const facts = row && factsOf(row);
  const links = row ? linksOf(row).map((target) => labels.link(row.kind, target)) : [];
  return {
    at: facts?.at ?? null,
    until: facts?.until ?? null,
    labels: unique([...links, ...present(facts?.labels ?? [])]),
    counted: facts?.counted ?? [],
    text: row ? searchTextOf(row) : '',
  };
}

export function searchTextOf({ kind, data }: Row) {
  if (!data) return '';
  switch (kind) {
    case 'client':
      return present([
        data.name,
        data.alias,
        ...data.tags,
        ...data.phones,
        data.email,
        data.messenger,
      ]).join(' · ');
    case 'inquiry':
      return present([data.name, data.contact, data.message]).join(' · ');
    case 'entry':
      return present([data.body, ...data.tags]).join(' · ');
    case 'attachment':
      return present([data.name, data.extractedText]).join(' · ');
    default:
      return '';
  }
}
