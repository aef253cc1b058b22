import {createHash} from 'node:crypto';
import {MAX_NAME_LENGTH, normalizeContentType} from '@servitakt/domain';
import type {ParsedMail} from 'mailparser';
import {extension as getExtension} from 'mime-types';
import {
  attachFile,
  attachUploads,
  uploadFile,
  type AttachmentParent,
  type ServerFile,
} from '../attachments/attachments';
import type {Dependencies} from '../dependencies';
import type {RecordTransaction} from '../records/RecordTransaction';
import {
  MAX_BATCH_BYTES,
  MAX_MAIL_BYTES,
  type IncomingMail,
  type RawMail,
} from './incomingMail';
import {normalizeLine} from './mailHeaders';

const MAX_ATTACHMENT_COUNT = 100;

type MailFiles = Pick<IncomingMail, 'attachments' | 'original'>;

/** The ids follow from the tenant and the source, so that a repeated import finds its earlier chunks. */
export function extractFiles(
  tenantId: string,
  {source, size}: RawMail,
  mail: ParsedMail,
): MailFiles {
  if (Math.max(size, source.length) > MAX_MAIL_BYTES)
    return {attachments: [], original: null};
  const id = createHash('sha256')
    .update(tenantId)
    .update(source)
    .digest('hex')
    .slice(0, 40);
  const attachments = mail.attachments
    .slice(0, MAX_ATTACHMENT_COUNT)
    .map(({filename = '', contentType, content}, index) => ({
      content,
      info: {
        id: `${id}-${index}`,
        name:
          normalizeLine(filename, MAX_NAME_LENGTH) ||
          `part-${index + 1}.${getExtension(contentType) || 'bin'}`,
        contentType: normalizeContentType(contentType),
        size: content.length,
      },
    }));
  const info = {
    id,
    name: 'original.eml',
    contentType: 'message/rfc822',
    size: source.length,
  };
  return {attachments, original: {content: source, info}};
}

/** The files of a large mail do not fit into the transaction that imports it. */
function needsUpload({original}: MailFiles): boolean {
  return original !== null && original.info.size > MAX_BATCH_BYTES;
}

/** Must precede the transaction that calls `attachMailFiles`. */
export async function uploadLargeMailFiles(
  dependencies: Dependencies,
  tenantId: string,
  mail: MailFiles,
): Promise<void> {
  if (!mail.original || !needsUpload(mail)) return;
  for (const file of [mail.original, ...mail.attachments])
    await uploadFile(dependencies, {tenantId, cause: 'importMails'}, file);
}

/** The original shows routing headers and hidden recipients, so it is never public. */
export async function attachMailFiles(
  records: RecordTransaction,
  mail: MailFiles,
  entry: AttachmentParent,
): Promise<void> {
  async function attach(file: ServerFile, isPublic: boolean): Promise<void> {
    const parent = {...entry, isPublic};
    if (needsUpload(mail))
      await attachUploads(records, [file.info], null, parent);
    else attachFile(records, file, parent);
  }

  if (mail.original) await attach(mail.original, false);
  await Promise.all(mail.attachments.map(file => attach(file, entry.isPublic)));
}
