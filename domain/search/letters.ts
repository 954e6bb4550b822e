/** Drops what pasted text carries unseen: direction marks, soft hyphens and stress accents. */
export const plainText = (text: string) =>
  text
    .normalize()
    .replace(/[\u0301\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u2010\u2011]/g, '-');

/** Lower case with ё as е; й stays apart from и. Every letter keeps its position. */
export const foldPlain = (plain: string) =>
  // İ is the one letter that lowers into two characters.
  plain.replaceAll('İ', 'I').toLowerCase().replaceAll('ё', 'е');

export const fold = (text: string) => foldPlain(plainText(text));
