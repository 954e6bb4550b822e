import type { Finding, Note } from '../types';

const ALPHANUMERIC = 'a-z0-9À-ɏЀ-ӿ';
const LABEL = `[${ALPHANUMERIC}-]{1,63}`;
const REST_OF_LINK = '[^\\s<>«»"“”]';
const ZONES = 'ru|su|com|net|org|me|io|info|biz|pro|app|dev|online|site|link|by|kz|ua|uz|de|рф';
const HANDLE_CUES =
  'телеграм|телег|тг|инст|скайп|вконтакте|вк|дискорд|ник|логин|аккаунт|профил|telegram|tg|instagram|skype';
const SERVICES = 'telegram|whatsapp|viber|skype|zoom|instagram|signal|premium';

// Each pattern begins at the edge of a run or at a literal, so a long run is read only once.
const MAILBOX = `(?<![${ALPHANUMERIC}._%+-])[${ALPHANUMERIC}._%+-]+`;
const DOT = '(?:\\.| (?:точка|dot) | ?[[(](?:точка|dot)[\\])] ?)';
const SPOKEN_JOIN = '(?: (?:точка|дефис|тире|(?:нижнее )?подч[её]ркивание) | (?=\\d))';
const SPOKEN_AT = '(?: ?@ ?| собач?ка | ?[[(](?:собака|at)[\\])] ?)';
const SPOKEN_ZONE = `(?:[a-z]{2,24}|ру|рф|рус|су|ком|нет|орг)(?![${ALPHANUMERIC}])`;
const EMAIL = `${MAILBOX}@${LABEL}(?:\\.${LABEL}){0,8}`;
// «пишет @anna.k» is a handle after a word, not a mailbox «пишет».
const DICTATED_EMAIL = `${MAILBOX}(?:${SPOKEN_JOIN}[${ALPHANUMERIC}._-]{1,63}){0,4}(?! @\\S)${SPOKEN_AT}${LABEL}(?:${DOT}${LABEL}){0,7}${DOT}${SPOKEN_ZONE}`;
const LINK_WITH_SCHEME = `(?:(?<![a-z])[a-z]{2,10}://|www\\.)${REST_OF_LINK}+`;
const LINK_WITH_PATH = `(?<![a-z0-9-])(?:[a-z0-9-]{1,63}\\.){1,4}[a-z]{2,12}/${REST_OF_LINK}+`;
const BARE_SITE = `(?<![${ALPHANUMERIC}-])(?:${LABEL}\\.){1,4}(?:${ZONES})(?![${ALPHANUMERIC}])(?:/${REST_OF_LINK}*)?`;
const AT_HANDLE = `@[${ALPHANUMERIC}_][${ALPHANUMERIC}_.-]*`;
const UNDERSCORED_HANDLE = '(?<![a-z0-9_.])_{0,2}[a-z][a-z0-9.]*_[a-z0-9_.]+';
const ANNOUNCED_HANDLE = `(?=[a-z])(?<=(?:^|[^а-яa-z])(?:${HANDLE_CUES})[а-я]{0,6}[ :—–-]{1,3})(?!${SERVICES})[a-z][a-z0-9_.:-]{3,}`;

const compile = (...sources: string[]) => sources.map((source) => new RegExp(source, 'gi'));
const EMAILS = compile(EMAIL, DICTATED_EMAIL);
const LINKS = compile(
  LINK_WITH_SCHEME,
  LINK_WITH_PATH,
  BARE_SITE,
  AT_HANDLE,
  UNDERSCORED_HANDLE,
  ANNOUNCED_HANDLE,
);

function withoutClosingPunctuation(address: string): string {
  let end = address.length;
  while (end > 1 && ".,;:!?…)]}'-".includes(address.charAt(end - 1))) end--;
  return address.slice(0, end);
}

function find(text: string, patterns: RegExp[], kind: 'email' | 'link'): Finding[] {
  return patterns.flatMap((pattern) =>
    [...text.matchAll(pattern)].map(({ 0: match, index: start }) => {
      const address = withoutClosingPunctuation(match);
      return { start, end: start + address.length, kind, identity: address.toLowerCase() };
    }),
  );
}

/** E-mails, links and messenger handles, whoever they belong to. */
export function findAddresses({ text }: Note): Finding[] {
  return [...find(text, EMAILS, 'email'), ...find(text, LINKS, 'link')];
}
