import { plainText } from '../search/letters';

/** What is dialled in place of "+". */
const INTERNATIONAL_LINE = /^(810|00)(?=\d{10})/;

const digitsOf = (text: string) => text.replace(/\D/g, '');
const hasCountryCode = (text: string) => /^\D*\+/.test(text);
const withoutExtension = (phone: string) => phone.replace(/(\d)[\s,(]*(доб|ext|#).*$/i, '$1');

/** Digits only, with a Russian leading 8 as 7. A number written with "+" already has its code. */
export function normalizePhone(phone: string) {
  const digits = digitsOf(withoutExtension(phone));
  if (hasCountryCode(phone)) return digits;
  if (digits.length === 10) return `7${digits}`;
  return digits.replace(/^8(?=\d{10}$)/, '7').replace(INTERNATIONAL_LINE, '');
}

export const samePhone = (a: string, b: string) =>
  normalizePhone(a).slice(-10) === normalizePhone(b).slice(-10);

export const looksLikePhone = (text: string) =>
  /^[\d\s()+.‐-―−-]+$/.test(plainText(text)) && /\d/.test(text);

/** A whole number matches by its last ten digits, and a part of one anywhere. */
export function phoneMatches(phone: string, query: string) {
  if (!looksLikePhone(query)) return false;
  const stored = normalizePhone(phone);
  const typed = digitsOf(query);
  if (stored.includes(typed) || (typed.length >= 10 && samePhone(phone, query))) return true;
  return !hasCountryCode(query) && typed.startsWith('8') && stored.startsWith(`7${typed.slice(1)}`);
}
