const SEPARATOR_PATTERN =
  /^-{2,} ?(Ursprüngliche Nachricht|Original-?[ ]?(Message|Nachricht)) ?-{2,}$/i;
const RULE_PATTERN = /^[_-]{10,}$/;
const FROM_HEADER_PATTERN = /^\*?(Von|From):/;
const DATE_HEADER_PATTERN = /^\*?(Gesendet|Datum|Sent|Date):/;
const ATTRIBUTION_PATTERN =
  /^(Am .{1,200} schrieb.{0,200}|On .{1,400} wrote):$/;

/** Outlook puts the earlier mail, unprefixed, below a separator or a block of headers. */
function findHeaderBlockIndex(lines: string[]): number | null {
  const index = lines.findIndex(
    (line, lineIndex) =>
      SEPARATOR_PATTERN.test(line) ||
      (FROM_HEADER_PATTERN.test(line) &&
        lines
          .slice(lineIndex + 1, lineIndex + 4)
          .some(nextLine => DATE_HEADER_PATTERN.test(nextLine))),
  );
  if (index < 0) return null;
  return RULE_PATTERN.test(lines[index - 1] ?? '') ? index - 1 : index;
}

/** Other clients end with `>` lines below an attribution, which may wrap onto a second line. */
function findTrailingQuoteIndex(lines: string[]): number | null {
  let index = lines.length;
  while (index > 0 && /^(>|$)/.test(lines[index - 1] ?? '')) index--;
  if (index === lines.length) return null;
  const attributionLineCount = [1, 2].find(lineCount =>
    ATTRIBUTION_PATTERN.test(lines.slice(index - lineCount, index).join(' ')),
  );
  return index - (attributionLineCount ?? 0);
}

/** Splits a reply into its own text and the history that trails it. No text is dropped. */
export function splitQuotedHistory(text: string): {
  body: string;
  quotedBody: string;
} {
  const lines = text.trim().split('\n');
  const trimmedLines = lines.map(line => line.trim());
  const index =
    findHeaderBlockIndex(trimmedLines) ??
    findTrailingQuoteIndex(trimmedLines) ??
    lines.length;
  const body = lines.slice(0, index).join('\n').trim();
  const quotedBody = lines.slice(index).join('\n').trim();
  return body ? {body, quotedBody} : {body: quotedBody, quotedBody: ''};
}
