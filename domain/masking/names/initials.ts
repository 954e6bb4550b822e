import { actsAsPerson, isFunctionWord } from '../language/context';
import { wordBefore, type Word } from '../language/words';

const AFTER_INITIAL = /^\.[ \u00a0\u202f]?$/;
const LABELLED =
  /^(?:витамин|гепатит|план|пункт|вариант|тип|групп|класс|корпус|точк|букв|категори|приложени)/;
const ABBREVIATION = /^(?:т[едкпнч]|ио|нэ)$/;
const NOT_INITIALS = /^(?:я|ps|nb|[a-z])$/;

const isLetter = (word: Word | undefined): word is Word => word?.key.length === 1;
const isDotted = (word: Word) => word.gapAfter.startsWith('.') && !word.gapAfter.startsWith('..');

/** The word before, if only a space or an initial's full stop parts the two. */
export const namePartBefore = (word: Word): Word | undefined =>
  isLetter(word.previous) && AFTER_INITIAL.test(word.gapBefore) ? word.previous : wordBefore(word);

const namePartAfter = (word: Word) =>
  word.next && namePartBefore(word.next) ? word.next : undefined;

/** One letter, or up to three joined by full stops. */
function lettersFrom(first: Word): Word[] {
  const letters = [first];
  let last = first;
  while (letters.length < 3 && isLetter(last.next) && AFTER_INITIAL.test(last.gapAfter)) {
    const isNextSentence =
      last.gapAfter !== '.' && !isDotted(last.next) && isFunctionWord(last.next.key);
    if (isNextSentence || last.next.letterCase !== first.letterCase) break;
    last = last.next;
    letters.push(last);
  }
  return letters;
}

/** «витамин Д», «2019 г.», «В12», and the first letter of «Т. е.». */
function isLabelOrUnit(letter: Word): boolean {
  const { key, gapBefore, gapAfter, next } = letter;
  if (/\d\s?$/.test(gapBefore) || /^-?\d/.test(gapAfter)) return true;
  if (next?.letterCase === 'lower' && isDotted(next) && ABBREVIATION.test(key + next.key))
    return true;
  return LABELLED.test(wordBefore(letter)?.key ?? '');
}

type Evidence = { names: ReadonlySet<Word>; areOwnInitials: (letters: string) => boolean };

function areInitials(
  first: Word,
  letters: readonly Word[],
  { names, areOwnInitials }: Evidence,
): boolean {
  const last = letters[letters.length - 1] ?? first;
  const spelled = letters.map(({ key }) => key).join('');
  const isName = (word: Word | undefined) => !!word && names.has(word);
  const followsName = isName(wordBefore(first));
  const besideName = followsName || isName(namePartAfter(last));
  const isLoneWord = letters.length === 1 && isFunctionWord(spelled);
  if (letters.length === 1 && isLabelOrUnit(first) && !(besideName && first.letterCase !== 'lower'))
    return false;

  if (first.letterCase === 'lower') {
    if (ABBREVIATION.test(spelled)) return besideName && areOwnInitials(spelled);
    if (!isDotted(first)) return followsName && !isLoneWord && areOwnInitials(spelled);
    return besideName || (letters.length > 1 && areOwnInitials(spelled));
  }
  if (!isDotted(first)) {
    if (first.isLatin || first.gapAfter.startsWith('-')) return false;
    return (
      followsName || (!isLoneWord && (besideName || areOwnInitials(spelled) || actsAsPerson(first)))
    );
  }
  if (besideName || areOwnInitials(spelled)) return true;
  return !NOT_INITIALS.test(spelled);
}

/** «Иванова А.С.», «с М. поссорилась», and the own client's «АС». */
export function findInitials(words: readonly Word[], evidence: Evidence): Word[] {
  const initials: Word[] = [];
  let readTo = 0;
  for (const word of words) {
    if (word.start < readTo) continue;
    if (word.key.length === 1) {
      const letters = lettersFrom(word);
      readTo = letters[letters.length - 1]?.end ?? readTo;
      if (areInitials(word, letters, evidence)) initials.push(...letters);
    } else if (word.letterCase === 'upper' && word.key.length <= 3) {
      const before = wordBefore(word);
      const followsName =
        word.key.length === 2 && before?.letterCase === 'title' && evidence.names.has(before);
      if (followsName || (evidence.areOwnInitials(word.key) && !isFunctionWord(word.key)))
        initials.push(word);
    }
  }
  return initials;
}
