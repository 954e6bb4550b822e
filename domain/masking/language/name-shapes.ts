import { SURNAMES } from '../tables/surnames';
import { surnameForms } from './declension';
import { findGivenNames } from './given-names';
import { formsOfTable } from './lexicon';

const NOUN_CASE = '(?:а|у|е|ом|ем)?';
const POSSESSIVE_CASE = '(?:а|у|е|ы|ой|ым|ых|ыми)?';
const ADJECTIVE_CASE = '(?:ий|ая|ой|ую|ого|ому|им|ом|ие|их|ими)';
const endingIn = (...endings: string[]) => new RegExp(`(?:${endings.join('|')})$`);

const PATRONYMIC = endingIn(
  `[ое]вич${NOUN_CASE}`,
  '(?:[ое]вн|иничн)(?:а|ы|е|у|ой)',
  '[oe]v(?:ich|na)',
);
const CLIPPED_PATRONYMIC = endingIn(`[иы]ч${NOUN_CASE}`, 'ичн(?:а|ы|е|у|ой)');
const POSSESSIVE_SURNAME = endingIn(`(?:[ое]в|[иы]н)${POSSESSIVE_CASE}`);
const ADJECTIVE_SURNAME = endingIn(`[сц]к${ADJECTIVE_CASE}`);
const OTHER_SURNAME = endingIn(
  `(?:[ую]к|ян|янц|ман|берг|сон|ер)${NOUN_CASE}`,
  '[^с]ко',
  '[иы]х',
  'ina?',
);
const UNMISTAKABLE_SURNAME = endingIn(
  '..енко|..ейко|швили|дзе',
  `..(?:улл?ин|[тд]динов|баев|беков|ханов)${POSSESSIVE_CASE}`,
  `..(?:[^у]чук|[нл]юк|(?:[сзкмгчо]|[аю]н|[аоу]р|[ау]л|ат)ян|штейн)${NOUN_CASE}`,
  '...(?:[oe]va?|enko|chuk|sk(?:y|iy|ii|aya|aia))|shvili|dze',
);
// Adjectives never end so, though they do in «-овна» and «-овной».
const UNMISTAKABLE_PATRONYMIC = endingIn(
  `..[ое]вич${NOUN_CASE}`,
  '....[ое]вн[еу]',
  '[oe]v(?:ich|na)',
  '(?:михайло|яковле)вн(?:а|ы|ой)',
);
const WOMANS_SURNAME = endingIn('...[ое]в[ау]');
const SURNAME_OR_ADJECTIVE = endingIn('...[ое]в(?:ой|ым)', `..(?:[ое]вс|инс|ц)к${ADJECTIVE_CASE}`);

const isFrequentSurname = formsOfTable(SURNAMES, surnameForms);

/** Whether a given name precedes the suffix: «Павл|ов», «Юрь|евна», «Никит|ин». */
function isBuiltOnName(key: string, suffix: RegExp): boolean {
  const stem = key.replace(suffix, '');
  if (stem === key || stem.length < 3) return false;
  const genitives = [`${stem}а`, `${stem}я`, stem.replace(/ь$/, 'ия')];
  return genitives.some((form) => findGivenNames(form).some(({ kind }) => kind === 'case'));
}

export const endsLikePatronymic = (key: string): boolean => PATRONYMIC.test(key);

/** Holds in any letter case: «петровне» is one and «деревне» is not. */
export const isPatronymic = (key: string): boolean =>
  isBuiltOnName(key, PATRONYMIC) ||
  isBuiltOnName(key, CLIPPED_PATRONYMIC) ||
  UNMISTAKABLE_PATRONYMIC.test(key);

/** Holds in any letter case. */
export const isSurname = (key: string): boolean =>
  UNMISTAKABLE_SURNAME.test(key) ||
  WOMANS_SURNAME.test(key) ||
  isFrequentSurname(key) ||
  isBuiltOnName(key, POSSESSIVE_SURNAME);

/** «Зубцовой» or «групповой»: only the following word tells. */
export const isSurnameOrAdjective = (key: string): boolean => SURNAME_OR_ADJECTIVE.test(key);

export const endsLikeRussianSurname = (key: string): boolean =>
  key.length > 4 && (POSSESSIVE_SURNAME.test(key) || ADJECTIVE_SURNAME.test(key));

/** Enough for a word that has a capital in mid-sentence. */
export const endsLikeSurname = (key: string): boolean =>
  endsLikeRussianSurname(key) || (key.length > 4 && OTHER_SURNAME.test(key));
