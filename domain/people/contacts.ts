import { limits } from '../limits';
import type { Client, ClientFields } from '../records';
import { email as emailField } from '../records/fields';
import { normalizePhone, samePhone } from './phones';

export type Contacts = Pick<ClientFields, 'phones' | 'email' | 'messenger'>;

const EMAIL = /[^\s@,;:<>()/]+@[^\s@,;:<>()/]+\.[^\s@,;:<>()/.]+/;
const GAP = '[\\s().‐-―−-]{0,2}';
// A Russian number has a known length, which tells two of them apart when only a space divides them.
const PHONE = new RegExp(
  `(^|[\\s,;:(.]|\\s/)((?:\\+?7|8)(?:${GAP}\\d){10}|\\+?\\(?\\d(?:${GAP}\\d){6,14})(?![\\w@])`,
  'g',
);
const FILLER = /^(тел|телефон|почта|или|и|tel|phone|e-?mail|or|and)?$/i;

/** Sorts what an inquirer typed as a contact into phones, an e-mail and a messenger. */
export function contactsIn(contact: string): Contacts {
  const email = emailField.safeParse(EMAIL.exec(contact)?.[0]).data ?? null;
  const phones: string[] = [];
  const rest = (email ? contact.replace(EMAIL, ' ') : contact).replace(PHONE, (whole, _, phone) => {
    if (phones.length === limits.phones) return whole;
    phones.push(phone);
    return ' ';
  });
  const nothingElse = rest.split(/[\s,;:./()<>]+/).every((word) => FILLER.test(word));
  const messenger = rest.replace(/\s+/g, ' ').replace(/^[\s,;:]+|[\s,;:]+$/g, '');
  return { phones, email, messenger: nothingElse ? null : messenger };
}

export function clientWithContact(clients: readonly Client[], contact: string) {
  const { phones, email } = contactsIn(contact);
  return clients.find(
    (client) =>
      (email !== null && client.email === email) ||
      client.phones.some((known) => phones.some((phone) => samePhone(known, phone))),
  );
}

function messengerUrl(messenger: string) {
  const handle = /^(?:(?:telegram|tg|телеграмм?|тг)[\s:]*)?@(\w{4,32})$/i.exec(messenger)?.[1];
  if (handle) return `https://t.me/${handle}`;
  const profile =
    /(?:^|\s)(?:https?:\/\/)?((?:t\.me|wa\.me|vk\.com|vk\.ru|max\.ru)\/[\w./+-]+)/i.exec(messenger);
  return profile ? `https://${profile[1]}` : null;
}

export type ContactLink = {
  kind: 'phone' | 'email' | 'messenger';
  text: string;
  url: string | null;
};

/** Links are built from the recognised part alone, so typed text can't smuggle anything in. */
export function contactLinks({ phones, email, messenger }: Contacts): ContactLink[] {
  const links = phones.map((text): ContactLink => {
    const digits = normalizePhone(text);
    return { kind: 'phone', text, url: `tel:${digits.length >= 10 ? '+' : ''}${digits}` };
  });
  if (email) {
    links.push({
      kind: 'email',
      text: email,
      url: `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    });
  }
  if (messenger) links.push({ kind: 'messenger', text: messenger, url: messengerUrl(messenger) });
  return links;
}
