export type FormKind = 'case' | 'possessive' | 'vocative' | 'pet';

/** Some forms of a word: its stem followed by any one of the endings. */
export type Paradigm = { stem: string; endings: ReadonlySet<string>; kind: FormKind };

const endings = (list: string) => new Set(list.split(' ').map((end) => (end === '-' ? '' : end)));

const UNCHANGED = endings('-');
const SOFT_SIGN = endings('ь');
const LIKE_ANNA = endings('а ы е у ой ою');
const LIKE_OLGA = endings('а и е у ой ою');
const LIKE_MASHA = endings('а и ы е у ей ею ой');
const LIKE_ANYA = endings('я и е ю ей ею');
const LIKE_IVAN = endings('- а у е ом');
const LIKE_ILYICH = endings('- а у е ом ем');
const LIKE_SERGEI = endings('й я ю е ем');
const LIKE_YURII = endings('й я ю и е ем');
const LIKE_IGOR_OR_NINEL = endings('ь я ю е ем и ью');
const AFTER_LOST_VOWEL = endings('а у е ом ем');
const LIKE_DANILO = endings('о а ы и е у ой ом');
const LIKE_IVANOV = endings('- а у е ым ом ой ою ы ых ыми');
const ADJECTIVE = endings(
  'ый ий ой ая яя ое ее ого его ому ему ым им ом ем ей ую юю ые ие ых их ыми ими',
);
const POSSESSIVE = endings('- а о ы у е ой ою ую ым ом ого ому ых ыми');
const PLURAL = endings('ы и ов ев ей ам ям ами ями ах ях');

export const LONGEST_ENDING = 3;
export const CASE_ENDINGS: ReadonlySet<string> = new Set(
  [LIKE_MASHA, LIKE_YURII, LIKE_IGOR_OR_NINEL, LIKE_IVANOV, ADJECTIVE, PLURAL, LIKE_DANILO].flatMap(
    (set) => [...set],
  ),
);

const cases = (stem: string, set: ReadonlySet<string>): Paradigm => ({
  stem,
  endings: set,
  kind: 'case',
});

export const unchanged = (word: string): Paradigm[] => [cases(word, UNCHANGED)];

/** Павел → Павла, Лев → Льва, Санёк → Санька, Кравец → Кравца, Заяц → Зайца. */
function stemWithoutFleetingVowel(word: string): string | undefined {
  if (/^лев$|лец$|[лнрт]ек$/.test(word)) return `${word.slice(0, -2)}ь${word.slice(-1)}`;
  if (/[аеиоу][ея]ц$/.test(word)) return `${word.slice(0, -2)}йц`;
  if (/..(?:ец|ок|ек)$|.[врзт]ел$/.test(word)) return word.slice(0, -2) + word.slice(-1);
  return undefined;
}

/** The singular of a folded noun or given name. */
export function nounForms(word: string): Paradigm[] {
  const stem = word.slice(0, -1);
  if (/[жшчщц]а$/.test(word)) return [cases(stem, LIKE_MASHA)];
  if (/[гкх]а$/.test(word)) return [cases(stem, LIKE_OLGA)];
  if (word.endsWith('а')) return [cases(stem, LIKE_ANNA)];
  if (word.endsWith('я')) return [cases(stem, LIKE_ANYA)];
  if (word.endsWith('ий')) return [cases(stem, LIKE_YURII)];
  if (word.endsWith('й')) return [cases(stem, LIKE_SERGEI)];
  if (word.endsWith('ь')) return [cases(stem, LIKE_IGOR_OR_NINEL)];
  if (/[вклн]о$/.test(word) && word.length > 3) return [cases(stem, LIKE_DANILO)];
  if (/[еиоуыэюa-z]$/.test(word)) return unchanged(word);
  const regular = cases(word, /[жшчщц]$/.test(word) ? LIKE_ILYICH : LIKE_IVAN);
  const shortStem = stemWithoutFleetingVowel(word);
  return shortStem ? [regular, cases(shortStem, AFTER_LOST_VOWEL)] : [regular];
}

export const pluralForms = (word: string): Paradigm[] => [
  cases(word.replace(/[аяйьо]$/, ''), PLURAL),
];

/** The cases, with «Анин», «Игорев» and the clipped «Ань», «Маш». */
export function givenNameForms(name: string): Paradigm[] {
  const forms = nounForms(name);
  if (name.length < 3) return forms;
  const stem = name.slice(0, -1);
  const addPossessive = (possessive: string) =>
    forms.push({ stem: possessive, endings: POSSESSIVE, kind: 'possessive' });

  if (/[ая]$/.test(name)) addPossessive(`${stem}ин`);
  else if (/[йь]$/.test(name)) addPossessive(`${stem}ев`);
  else if (/[бвгдзклмнпрстфх]$/.test(name))
    addPossessive(`${stemWithoutFleetingVowel(name) ?? name}ов`);

  if (/[аеиоуыэюя][бвджзлмнрстш][ая]$/.test(name)) {
    forms.push({ stem, endings: name.endsWith('я') ? SOFT_SIGN : UNCHANGED, kind: 'vocative' });
  }
  return forms;
}

export const adjectiveForms = (word: string): Paradigm[] => [cases(word.slice(0, -2), ADJECTIVE)];

/** Both genders and the plural: a husband's or a family's surname gives the client away too. */
export function surnameForms(surname: string): Paradigm[] {
  if (/..(?:[ое]в|[иы]н)а?$/.test(surname)) return [cases(surname.replace(/а$/, ''), LIKE_IVANOV)];
  if (/...(?:[иыо]й|[ая]я)$/.test(surname))
    return [...adjectiveForms(surname), ...nounForms(surname)];
  // Соловей → Соловья.
  if (/[бв]ей$/.test(surname))
    return [cases(`${surname.slice(0, -2)}ь`, LIKE_SERGEI), ...nounForms(surname)];
  return surname.length > 4 ? [...nounForms(surname), ...pluralForms(surname)] : nounForms(surname);
}

/** Every form of a word that may itself be in any case: «Твери» → «Тверь», «Тверью». */
export function formsFromAnyCase(word: string): Paradigm[] {
  const shortestStem = word.length > 4 ? 3 : 2;
  const stems = new Set<string>();
  for (let cut = Math.max(shortestStem, word.length - LONGEST_ENDING); cut <= word.length; cut++) {
    if (CASE_ENDINGS.has(word.slice(cut))) stems.add(word.slice(0, cut));
  }
  const paradigms = [...stems].flatMap((stem) => {
    if (stem.length < 3) return nounForms(`${stem}а`);
    // «Орле» → «Орёл», «Ельце» → «Елец», «Торжке» → «Торжок».
    const nominatives = ['е', 'о'].map((vowel) =>
      stem.replace(/([^аеиоуыэюяь])ь?([клц])$/, `$1${vowel}$2`),
    );
    return [cases(stem, CASE_ENDINGS), ...nominatives.flatMap(unchanged)];
  });
  return [...paradigms, ...(word.length > 2 ? nounForms(word) : unchanged(word))];
}
