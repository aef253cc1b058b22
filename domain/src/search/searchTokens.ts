const MAX_TOKEN_LENGTH = 15;
const MAX_INDEXED_WORD_COUNT = 40;

/** Maps `Müller`, `Mueller` and `Muller` to the same text. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/** Returns the tokens that a record must all have to match the typed `text`. */
export function parseSearchText(text: string): string[] {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map(word => getPrefixes(word).at(-1) ?? word);
}

/** Returns every word prefix in `texts`, for a record's `searchTokens` field. */
export function buildSearchTokens(
  texts: readonly (string | number | null)[],
): string[] {
  const words = parseSearchText(texts.join(' ')).slice(
    0,
    MAX_INDEXED_WORD_COUNT,
  );
  return [...new Set(words.flatMap(getPrefixes))];
}

/** Splits by code point, because Firestore rejects half of a surrogate pair. */
function getPrefixes(word: string): string[] {
  const characters = Array.from(word).slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}
