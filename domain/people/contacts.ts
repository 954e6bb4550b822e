import { limits } from '../limits';
import type { Client, ClientFields } from '../records';
import { email as emailField, phone as phoneField } from '../records/fields';
import { plainText } from '../search/letters';
import { normalizePhone, samePhone } from './phones';

export type Contacts = Pick<ClientFields, 'phones' | 'email' | 'messenger'>;

const IN_ADDRESS = '[^\\s@,;:<>()/«»"“”!?]';
const EMAIL = new RegExp(`${IN_ADDRESS}+@${IN_ADDRESS}+\\.[a-zа-яё\\d-]+`, 'i');
const GAP = '[\\s().‐-―−-]{0,3}';
// A Russian number has a known length, which tells two of them apart when only a space divides them.
const PHONE = `(?:(?:\\+ ?)?7|8)(?:${GAP}\\d){10}|(?:\\+ ?)?(?:\\((?=\\d{1,5}\\)))?\\d(?:${GAP}\\d){6,14}`;
const LINK_OR_HANDLE = '[a-z]+\\.[a-z]+/[^\\s,;]*|@[\\w.]+';
const DATE_OR_HOURS = '\\d\\d?\\.\\d\\d(?:\\.\\d{4}| ?[-–—] ?\\d\\d?\\.\\d\\d)\\b';
// Whatever else has digits in it is matched too, so that no number is found in the middle of it.
const PHONE_OR_OTHER = new RegExp(
  `${LINK_OR_HANDLE}|${DATE_OR_HOURS}|(${PHONE})(?![\\w@])|\\w+`,
  'gi',
);
const FILLER = /^(мой|моя|номер|т|тел|телефон|моб|сот|эл|почта|или|и|tel|phone|e|e?mail|or|and)?$/i;

/** Sorts what an inquirer typed as a contact into phones, an e-mail and a messenger. */
export function contactsIn(typed: string): Contacts {
  const contact = plainText(typed);
  const email = emailField.safeParse(EMAIL.exec(contact)?.[0]).data ?? null;
  const phones: string[] = [];
  const rest = (email ? contact.replace(EMAIL, ' ') : contact).replace(
    PHONE_OR_OTHER,
    (whole, digits?: string) => {
      const phone = phoneField.safeParse(digits).data;
      if (!phone || phones.length === limits.phones) return whole;
      phones.push(phone);
      return ' ';
    },
  );
  const nothingElse = rest.split(/[\s,;:./()<>«»"“”!–—-]+/).every((word) => FILLER.test(word));
  const messenger = rest.replace(/\s+/g, ' ').replace(/^[\s,;:–—-]+|[\s,;:–—-]+$/g, '');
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

const TELEGRAM = '(?:telegram|tg|телеграмм?|телега|тг)';
// A bare handle is taken for Telegram's; one beside another network's name is not.
const TELEGRAM_HANDLE = new RegExp(
  `^(?:${TELEGRAM}[\\s:–—-]+@?|${TELEGRAM}?@)(\\w{4,32})(?:[\\s,(–—-]+${TELEGRAM}\\)?)?$`,
  'i',
);

function messengerUrl(messenger: string) {
  const handle = TELEGRAM_HANDLE.exec(messenger)?.[1];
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
