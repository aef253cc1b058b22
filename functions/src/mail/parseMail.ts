import {createHash} from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {compile} from 'html-to-text';
import {simpleParser, type ParsedMail} from 'mailparser';
import {
  MAX_MAIL_BYTES,
  type IncomingMail,
  type MailProblem,
  type RawMail,
} from './incomingMail';
import {extractFiles} from './mailFiles';
import {getHeaderValue, readMailHeaders} from './mailHeaders';
import {DERIVED_ID_SUFFIX} from './replyHeaders';
import {truncateText} from './truncateText';

/** At 3 bytes a character, this stays below Firestore's 1 MiB per document. */
const MAX_TEXT_LENGTH = 200_000;
const MAX_HTML_LENGTH = 5_000_000;
/** How much of an unparsable mail is searched for headers. */
const MAX_RECOVERED_BYTES = 32 * 1024;

const REPLACEMENT_CHARACTER = '\uFFFD';
/** The UTF-8 bytes of U+FFFD, read as Windows-1252. */
const MISREAD_REPLACEMENT_CHARACTER = 'ï¿½';

const PARSER_OPTIONS = {
  keepCidLinks: true,
  skipTextToHtml: true,
  maxHtmlLengthToParse: MAX_HTML_LENGTH,
};

const convertHtmlToText = compile({
  wordwrap: false,
  limits: {maxDepth: 500},
  selectors: [
    {selector: 'img', format: 'skip'},
    {selector: 'a', options: {hideLinkHrefIfSameAsText: true}},
    {
      selector: 'tr',
      format: 'block',
      options: {leadingLineBreaks: 1, trailingLineBreaks: 1},
    },
    {selector: 'td', format: 'inlineSurround', options: {suffix: ' '}},
    {selector: 'th', format: 'inlineSurround', options: {suffix: ' '}},
  ],
});

interface DecodedMail {
  mail: ParsedMail;
  text: string;
  problem: MailProblem | null;
}

/** mailparser hard-wraps a top-level HTML part, and gives no text for one inside a multipart. */
function extractText(mail: ParsedMail): string {
  const text = mail.text?.trim() ?? '';
  const isHtmlOnly =
    !text || getHeaderValue(mail, 'content-type').startsWith('text/html');
  return mail.html && isHtmlOnly ? convertHtmlToText(mail.html).trim() : text;
}

async function decodeWithCharset(
  source: Buffer,
  defaultTextCharset: string,
): Promise<DecodedMail> {
  const mail = await simpleParser(source, {
    ...PARSER_OPTIONS,
    defaultTextCharset,
  });
  if (mail.textConversionError) throw mail.textConversionError;
  const text = extractText(mail);
  return {
    mail,
    text,
    problem: text.length > MAX_TEXT_LENGTH ? 'truncated' : null,
  };
}

/** Text without a declared charset is UTF-8 if it is valid as such, else Windows-1252. */
async function decodeContent(source: Buffer): Promise<DecodedMail> {
  const utf8Result = await decodeWithCharset(source, 'utf-8');
  if (!utf8Result.text.includes(REPLACEMENT_CHARACTER)) return utf8Result;
  const fallbackResult = await decodeWithCharset(source, 'windows-1252');
  return fallbackResult.text.includes(MISREAD_REPLACEMENT_CHARACTER)
    ? utf8Result
    : fallbackResult;
}

function parseHeaderBlock(source: Buffer): Promise<ParsedMail> {
  const [headerBlock = ''] = source
    .toString('utf8', 0, MAX_RECOVERED_BYTES)
    .split(/\r?\n\r?\n/);
  return simpleParser(`${headerBlock}\r\n\r\n`, PARSER_OPTIONS);
}

async function decodeMail({source, size}: RawMail): Promise<DecodedMail> {
  if (size > MAX_MAIL_BYTES) {
    return {
      mail: await parseHeaderBlock(source),
      text: '',
      problem: 'tooLarge',
    };
  }
  try {
    const result = await decodeContent(source);
    const hasKnownHeader = ['from', 'subject', 'date'].some(name =>
      result.mail.headers.has(name),
    );
    if (hasKnownHeader) return result;
  } catch (error) {
    logger.warn(`Mail of size=${size} is not parsable`, error);
  }
  return {
    mail: await parseHeaderBlock(source),
    text: source.toString('utf8', 0, MAX_RECOVERED_BYTES),
    problem: 'malformed',
  };
}

/** Leaves out transport headers, which differ between two deliveries of one mail. */
function deriveMessageId(
  {mail, text, problem}: DecodedMail,
  size: number,
): string {
  const content = [
    ['from', 'to', 'date', 'subject'].map(name => getHeaderValue(mail, name)),
    text,
    mail.attachments.map(({checksum}) => checksum),
    problem ? size : null,
  ];
  const hash = createHash('sha256')
    .update(JSON.stringify(content))
    .digest('hex');
  return `<${hash}${DERIVED_ID_SUFFIX}`;
}

/** Returns a mail for every input. One that cannot be read in full has a `problem`. */
export async function parseMail(
  tenantId: string,
  rawMail: RawMail,
): Promise<IncomingMail> {
  const decodedMail = await decodeMail(rawMail);
  const {mail, text, problem} = decodedMail;
  const headers = readMailHeaders(mail);
  return {
    ...headers,
    messageId: headers.messageId ?? deriveMessageId(decodedMail, rawMail.size),
    text: truncateText(text, MAX_TEXT_LENGTH),
    ...extractFiles(tenantId, rawMail, mail),
    receivedAt: rawMail.receivedAt,
    problem,
  };
}
