import type { Finding, Note } from '../types';

const SPACE = ' \\t\\u00a0\\u2007\\u2009\\u202f';
const DASH = '\\u2010-\\u2015\\u2212-';
const SEPARATOR = `(?:[()${SPACE}${DASH}]{1,4}|[./])?`;
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '(?:19|20)\\d\\d';
const HOUR = '(?:[01]?\\d|2[0-4])';
const TO = `[${SPACE}]?[${DASH}][${SPACE}]?`;
const DAY_OR_TIME = `(?:${DAY}\\.${MONTH}(?:\\.(?:${YEAR}|\\d\\d))?|${HOUR}[.:][0-5]\\d)`;

const DATE_OR_TIME = new RegExp(
  `(?<!\\d[.${DASH}]?)(?:${[
    `${DAY_OR_TIME}(?:${TO}${DAY_OR_TIME})?`,
    `${DAY}/${MONTH}/(?:${YEAR}|\\d\\d)`,
    `${DAY}-${MONTH}-${YEAR}`,
    `${YEAR}[./-]${MONTH}[./-]${DAY}`,
    `${MONTH}\\.${YEAR}(?:${TO}${MONTH}\\.${YEAR})?`,
    `${YEAR}(?:(?:${TO}|[ /])${YEAR}){1,9}`,
  ].join('|')})(?![.${DASH}]?\\d)`,
  'g',
);
const INTERNATIONAL = new RegExp(
  `\\+[${SPACE}]?\\(?(?:7(?:${SEPARATOR}\\d){10}(?!\\d)|[1-689](?:${SEPARATOR}\\d){8,14}(?![.:]?\\d))`,
  'g',
);
const DOMESTIC = new RegExp(
  `(?<!\\d${SEPARATOR})[78]${SEPARATOR}[3489](?:${SEPARATOR}\\d){9}(?!\\d)`,
  'g',
);
// Bounded, so that an endless row of digits can't exhaust the regex engine's stack.
const DIGIT_RUN = new RegExp(`(?:\\+|\\((?=\\d{3,5}\\)))?\\d(?:${SEPARATOR}\\d){4,200}`, 'g');

const NUMERAL =
  '(?:н[оу]ль|один|два|три|четыре|сорок|девяносто|сто|двести|триста|четыреста|десять|' +
  '(?:пять|шесть|семь|восемь|девять)(?:десят|сот)?|[а-я]{3,7}дцать)';
const DICTATED = new RegExp(
  `(?<![а-яё])(?:плюс )?${NUMERAL}(?:,? ${NUMERAL}){6,30}(?![а-яё])`,
  'gi',
);

const PHONE_CUE =
  /(?:^|[^а-я])(?:тел|телефон[а-я]*|номер[а-я]*|моб[а-я]*|[а-я]*звон[а-я]*|в[ао]тсап+е?|whatsapp)(?: на| по)?[ .:—–-]{1,3}$/i;
const CURRENCY = /^\s?(?:[₽$€]|руб|р(?![а-яё])|тыс|млн|долл|евро)/i;
const LOCAL_SHAPE = new RegExp(`^\\d{3}[.${SPACE}${DASH}]?\\d\\d[.${SPACE}${DASH}]?\\d\\d$`);
const THOUSANDS_GAP = new RegExp(`[.${SPACE}](?=\\d{3}(?!\\d))`, 'g');
const CONTEXT_LENGTH = 24;
const LOCAL_LENGTHS = [6, 7, 8, 9];
const FULL_LENGTH = 10;

const digitsOf = (text: string) => text.replace(/\D/g, '');
const blankOut = (text: string, pattern: RegExp) =>
  text.replace(pattern, (match) => '#'.repeat(match.length));

/** «1 250 000», «3000–3500», «100 000 – 150 000». */
function isRoundSums(run: string): boolean {
  const numbers = run.replace(THOUSANDS_GAP, '').split(/\D+/);
  return numbers.every((number) => /^[1-9]\d{0,6}00$|^[1-9]\d{0,3}0{6}$/.test(number));
}

function isPhone(match: RegExpExecArray, text: string, listedTails: ReadonlySet<string>): boolean {
  const { 0: run, index: start } = match;
  const digits = digitsOf(run);
  const end = start + run.length;
  if (digits.length < FULL_LENGTH && CURRENCY.test(text.slice(end, end + CONTEXT_LENGTH)))
    return false;
  if (listedTails.has(digits)) return true;
  if (PHONE_CUE.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start))) return true;
  return (digits.length >= FULL_LENGTH || LOCAL_SHAPE.test(run)) && !isRoundSums(run);
}

/** Any phone number. The listed ones also tell a short local number from a sum. */
export function findPhones({ text, people }: Note): Finding[] {
  const listedTails = new Set(
    people
      .flatMap((person) => person.phones.map(digitsOf))
      .flatMap((digits) => LOCAL_LENGTHS.map((length) => digits.slice(-length))),
  );
  const withoutDates = blankOut(blankOut(text, INTERNATIONAL), DATE_OR_TIME);
  const rest = blankOut(withoutDates, DOMESTIC);
  return [
    ...text.matchAll(INTERNATIONAL),
    ...withoutDates.matchAll(DOMESTIC),
    ...text.matchAll(DICTATED),
    ...[...rest.matchAll(DIGIT_RUN)].filter((run) => isPhone(run, text, listedTails)),
  ].map(({ 0: phone, index: start }) => ({
    start,
    end: start + phone.length,
    kind: 'phone',
    identity: digitsOf(phone).slice(-FULL_LENGTH) || phone,
  }));
}
