import { isLatin } from './words';

const ALPHABET = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
const ROMANISED = 'a,b,v,g,d,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,sh,,y,,e,yu,ya'.split(
  ',',
);

/** In order. Each step erases one thing that romanisation systems disagree on. */
const SIMPLIFICATIONS: readonly (readonly [RegExp, string])[] = [
  [/shch|sch|shh/g, 'sh'],
  [/t?ch/g, 'Ч'],
  [/dzh/g, 'zh'],
  [/kh/g, 'h'],
  [/ph/g, 'f'],
  [/t[sz]|c[zk]?|q/g, 'k'],
  [/x/g, 'ks'],
  [/w|ff$/g, 'v'],
  [/[yj]/g, 'i'],
  [/ou/g, 'u'],
  [/i+[eo]/g, 'e'],
  [/i+(?=[au])/g, ''],
  [/(.)\1/g, '$1'],
];

const simplify = (latin: string) =>
  SIMPLIFICATIONS.reduce((word, [pattern, sound]) => word.replace(pattern, sound), latin);

/**
 * What a folded word sounds like, roughly enough that «Юлия», Yulia, Iuliia and Julija agree.
 * A Latin word may have several sounds: j is «й» or «ж», and x is «кс» or «х».
 */
export function soundsOf(key: string): string[] {
  const spellings = isLatin(key)
    ? new Set([key, key.replace(/d?j/g, 'zh'), key.replace(/x/g, 'kh')])
    : [[...key].map((letter) => ROMANISED[ALPHABET.indexOf(letter)] ?? '').join('')];
  return [...spellings].map(simplify);
}

/** The sounds without the ending that tells gender or case. */
export const stemSoundsOf = (key: string): string[] =>
  soundsOf(key).map((sound) => sound.replace(/[aeiou]{1,3}$/, ''));
