import type { Action } from '@/domain/actions';
import { present } from '@/domain/collections';
import { idsIn } from '@/domain/ids';
import type { Plan } from '@/domain/records';
import type { Words } from '@/hooks/use-words';
import type { Unsent } from '@/lib/queries/outbox';

function kindOf(action: Action) {
  if (action.type === 'meeting.hold' && !action.held) return 'meeting.unhold';
  if (action.type === 'meeting.pay' && !action.paidOn) return 'meeting.unpay';
  return action.type === 'meeting.update' && action.patch.start ? 'meeting.move' : action.type;
}

function subjectOf({ format, name }: Words, action: Action, unsent: Unsent) {
  const meeting = (plan: Plan, start: number) =>
    `${name.meeting(plan, unsent.people)}, ${format.date(start)}`;
  if (action.type === 'meeting.create') return meeting(action.booking.plan, action.booking.start);
  if (action.type === 'price.change')
    return `${format.money(action.amount)}, ${format.date(action.from)}`;

  const { kind, data } = unsent.rows.get(idsIn(action)[0] ?? '') ?? {};
  if (!data) return null;
  switch (kind) {
    case 'client':
    case 'inquiry':
      return name.person(data);
    case 'meeting':
      return meeting(data, data.start);
    case 'series':
      return name.meeting(data.rules[0]!.plan, unsent.people);
    case 'entry':
      return `${name.entry(data, unsent)}, ${format.date(data.createdAt)}`;
    case 'attachment':
      return name.file(data);
    case 'package':
      return name.client(data.clientId, unsent.people);
    case 'expense':
      return `${format.money(data.amount)}, ${format.day(data.date)}`;
    case 'timeOff':
      return format.days(data);
    default:
      return 'name' in data ? data.name : null;
  }
}

/** "Payment marked: Anna, 7 Jan" */
export const describeChange = (words: Words, action: Action, unsent: Unsent) =>
  present([words.t(`change.${kindOf(action)}`), subjectOf(words, action, unsent)]).join(': ');

export const describeUnsent = (words: Words, unsent: Unsent) => [
  ...unsent.items.map(({ action }) => describeChange(words, action, unsent)),
  ...unsent.uploads.map(
    ({ attachment }) => `${words.t('change.attachment.add')}: ${words.name.file(attachment)}`,
  ),
  ...unsent.recordings.map(() => words.t('dictation.title')),
];
