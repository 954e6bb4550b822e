import { stemmer } from '@orama/stemmers/russian';
import { unique } from '../collections';

const listOf = (words: string) => words.trim().split(/\s+/);
const declined = (stem: string, endings: string[]) => endings.map((ending) => stem + ending);

const NOUN_ENDINGS = [
  '',
  ...listOf('а я у ю е и ы о ь й ом ем ой ей ью ов ев ам ям ах ях ами ями'),
];
const ADJECTIVE_ENDINGS = listOf(
  'ый ий ая яя ое ее ые ие ого его ому ему ую юю ым им ых их ыми ими',
);
const REFLEXIVE_ENDINGS = [
  ...listOf('юсь усь ишься ится имся итесь ятся атся ешься ется емся етесь ются утся'),
  ...listOf('а я е и').flatMap((vowel) => declined(vowel, listOf('ться лся лась лось лись'))),
];
const DECLENSIONS = [...NOUN_ENDINGS, ...ADJECTIVE_ENDINGS];

const endingAmong = (endings: string[]) => new RegExp(`(?:${endings.join('|')})$`);
// As often as not, -ов and -ев belong to the stem: гнев, кров.
const CASE_ENDING = endingAmong(DECLENSIONS.filter((ending) => !ending.endsWith('в')));
const REFLEXIVE_ENDING = endingAmong(REFLEXIVE_ENDINGS);

const CONSONANT = '[бвгджзклмнпрстфхцчшщ]';
const WITH_FLEETING_VOWEL = new RegExp(`^(.*${CONSONANT})[ое]([бвклмнртц])(?:ью?)?$`);
const WITHOUT_FLEETING_VOWEL = new RegExp(`^(.*${CONSONANT})ь?([бвклмнртц])$`);

/** Words that notes are full of, and whose forms no rule about endings gives. */
const IRREGULAR = [
  'мать матери матерью матерей матерям матерями матерях',
  'дочь дочери дочерью дочерей дочерям дочерьми дочерях',
  'сын сына сыну сыном сыне сыновья сыновей сыновьям сыновьями сыновьях',
  'муж мужа мужу мужем муже мужья мужей мужьям мужьями мужьях',
  'друг друга другу другом друге друзья друзей друзьям друзьями друзьях',
  'семья семьи семье семью семьей семей семьям семьями семьях',
  'ребенок ребенка ребенку ребенком ребенке дети детей детям детьми детях',
  'человек человека человеку человеком человеке люди людей людям людьми людях',
  'время времени временем времена времен временам временами временах',
  'имя имени именем имена имен именам именами именах',
  'сон сна сну сном сне сны снов снам снами снах',
  'спать сплю спишь спит спим спите спят спал спала спали',
  'день дня дню днем дне дни дней дням днями днях',
].map(listOf);

/** Nearly every note has these, and a short stem with some ending spells them: Надя → надо. */
const FUNCTION_WORDS = new Set(
  listOf(`
    без более был была были было вам вами вас ваш ваша ваше ваши вашу весь вот все всей всем всех
    всю вся где даже два две для его ему если еще или как кем ком кому кто ли меня мне мое моей
    моем мои мой мою моя над надо нам нами нас наш наша наше наши нашу него нее ней нем нему нет
    ним них она они оно пока после потом потому под при про раз сам сама сами само себе себя так
    там тебе тебя тем теми тех того тоже той том тому тот три тут уже чего чем чему что эта эти
    это этом этот эту`),
);

/** подарок → подарка, палец → пальца, любовь → любви. */
function withoutFleetingVowel(word: string) {
  const [, head, last] = WITH_FLEETING_VOWEL.exec(word) ?? [];
  if (!head) return [];
  const isSoft = head.endsWith('л') && word[head.length] === 'е';
  return declined(`${head}${isSoft ? 'ь' : ''}${last}`, NOUN_ENDINGS);
}

/** Where a soft sign can follow a fleeting vowel: парень, огонь, кашель, уголь, локоть, любовь. */
const SOFT_ENDINGS: Record<string, string[]> = {
  ен: ['ь'],
  он: ['ь'],
  ел: ['ь'],
  ол: ['ь'],
  от: ['ь'],
  ов: ['ь', 'ью'],
};

/** подарка → подарок, сестры → сестер, любви → любовью. */
function withFleetingVowel(stem: string) {
  const [, head, last] = WITHOUT_FLEETING_VOWEL.exec(stem) ?? [];
  const tails = head ? [`о${last}`, `е${last}`] : [];
  return tails.flatMap((tail) => declined(head + tail, ['', ...(SOFT_ENDINGS[tail] ?? [])]));
}

/** The stems of a folded word, and the whole words that may be other forms of it. */
export function russianKin(word: string) {
  const irregular = IRREGULAR.find((forms) => forms.includes(word));
  if (irregular) return { stems: [], forms: irregular };
  const root = word.replace(REFLEXIVE_ENDING, '');
  if (root !== word) return { stems: [stemmer(word)], forms: declined(root, REFLEXIVE_ENDINGS) };
  // The stemmer takes some nouns for verbs (Анна → ан), so the plain stem is tried beside its own.
  const stems = unique([stemmer(word), word.replace(CASE_ENDING, '')]).filter(
    (stem) => stem.length > 1,
  );
  const forms = [
    ...stems.flatMap((stem) => declined(stem, DECLENSIONS)),
    ...stems.flatMap(withFleetingVowel),
    ...withoutFleetingVowel(word),
  ];
  return { stems, forms: forms.filter((form) => !FUNCTION_WORDS.has(form)) };
}
