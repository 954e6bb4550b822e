import type { TFunction } from 'i18next';
import { discreetName, type Named } from '@/domain/people/names';
import type { Attachment, Category, Entry, Meeting, Plan } from '@/domain/records';
import type { People } from '../queries/people';

const MOST_NAMES_IN_TITLE = 2;

/** Every name on a screen comes through here, so that one switch can hide them all. */
export function namingFor(t: TFunction, discreet: boolean) {
  const person = (named: Named) => (discreet ? discreetName(named) : named.name);

  function client(id: string | null, people: People) {
    if (id === null) return t('naming.noClient');
    const found = people.get(id);
    return found ? person(found) : t('naming.erased');
  }

  function meeting({ title, type, clientIds }: Plan, people: People) {
    // She may have typed a name into the title.
    if (title && !discreet) return title;
    const byNames = type === 'client' && clientIds.length > 0;
    if (!byNames) return t(`meetingType.${type}`);
    const names = clientIds
      .slice(0, MOST_NAMES_IN_TITLE)
      .map((id) => client(id, people))
      .join(', ');
    return clientIds.length > MOST_NAMES_IN_TITLE
      ? `${names} +${clientIds.length - MOST_NAMES_IN_TITLE}`
      : names;
  }

  function entry(
    { clientId, meetingId }: Pick<Entry, 'clientId' | 'meetingId'>,
    context: { people: People; meetings: ReadonlyMap<string, Meeting> },
  ) {
    const linked = context.meetings.get(meetingId ?? '');
    if (clientId) return client(clientId, context.people);
    return linked ? meeting(linked, context.people) : t('naming.ownEntry');
  }

  function category(found?: Category) {
    if (!found) return t('naming.paidMeetings');
    return found.builtIn ? t(`builtInCategory.${found.builtIn}`) : found.name;
  }

  function file({ kind, name }: Attachment) {
    if (!discreet) return name;
    return kind === 'pdf' ? 'PDF' : t('naming.photo');
  }

  return {
    person,
    client,
    meeting,
    entry,
    category,
    file,
    remark: (text: string) => (discreet ? '' : text),
  };
}
