import {foldText} from '../search/searchTokens';
import type {TicketCategory} from './category';

/** A shorter keyword, such as `AD`, must be a whole word. A longer one also matches in a compound. */
const MIN_SUBSTRING_LENGTH = 5;

function normalizeWords(text: string): string {
  return (foldText(text).match(/[\p{L}\p{N}]+/gu) ?? []).join(' ');
}

function countMatches(keywords: readonly string[], words: string): number {
  return keywords
    .map(normalizeWords)
    .filter(keyword => keyword !== '')
    .filter(keyword =>
      keyword.length < MIN_SUBSTRING_LENGTH
        ? ` ${words} `.includes(` ${keyword} `)
        : words.includes(keyword),
    ).length;
}

function findBestMatch<Category extends Pick<TicketCategory, 'keywords'>>(
  categories: readonly Category[],
  text: string,
): Category | null {
  const words = normalizeWords(text);
  const counts = categories.map(({keywords}) => countMatches(keywords, words));
  const maxCount = Math.max(0, ...counts);
  return maxCount > 0 ? (categories[counts.indexOf(maxCount)] ?? null) : null;
}

/** Returns the category with the most keywords in `subject`, else in `text`. The first wins a tie. */
export function matchCategory<
  Category extends Pick<TicketCategory, 'keywords'>,
>(
  categories: readonly Category[],
  {subject, text}: {subject: string; text: string},
): Category | null {
  if (categories.length === 0) return null;
  return findBestMatch(categories, subject) ?? findBestMatch(categories, text);
}
