const MAX_TAG_COUNT = 5;

/** Returns the numbers of the `[#12]` tags in `subject`, in order. */
export function parseTicketTags(subject: string): number[] {
  return Array.from(subject.matchAll(/\[#(\d{1,9})\]/g), ([, digits]) =>
    Number(digits),
  ).slice(0, MAX_TAG_COUNT);
}
