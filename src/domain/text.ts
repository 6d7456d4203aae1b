const INVISIBLE_CHARACTERS = /\p{Cf}|\u034F|[\uFE00-\uFE0F]/gu;
const SEPARATORS = /[\s\p{Pd}\u2212]/gu;
const NAME_PUNCTUATION = /['’·•.()]/g;

/** Folds full-width characters, removes invisible ones, and turns each dash and space into a plain space. */
export function foldText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(SEPARATORS, ' ');
}

/** Like foldText, without the spaces. */
export function compactText(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** Returns the form in which names are compared. */
export function normalizeSearchText(text: string): string {
  return compactText(text).toLowerCase().replaceAll('ü', 'v').replace(NAME_PUNCTUATION, '');
}
