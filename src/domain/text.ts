// White space, the dash characters, and the zero-width and direction marks that pasted text carries.
const SEPARATORS = /[\s\-\u2010-\u2015\u200B-\u200F\u202A-\u202E\u2060]/g;

/** Folds full-width characters and removes spaces, dashes and invisible characters. */
export function compactText(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '');
}

export function normalizeSearchText(text: string): string {
  return compactText(text).toLowerCase().replaceAll("'", '');
}
