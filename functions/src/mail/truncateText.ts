/** Limits `text` to `maxLength` UTF-16 units. Firestore rejects half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const truncatedText =
    text.length > maxLength
      ? `${text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`
      : text;
  return truncatedText.toWellFormed();
}
