import {
  assertRule,
  attachmentQueries,
  buildQuery,
  DAY_MS,
  listChunkRanges,
  MAX_COMMAND_AGE_DAYS,
  type AttachmentUpload,
  type ChunkRange,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {listPageOfAllTenants} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';

/** Outlasts the receipts of the chunks' commands, which would answer a repeated upload without storing it. */
const UPLOAD_RETENTION_DAYS = MAX_COMMAND_AGE_DAYS + 35;

type UploadKey = Pick<AttachmentUpload, 'id' | 'uploaderId' | 'size'>;

/** Returns the upload of `key.id`, which must have the same uploader and size, or null. */
async function findUpload(
  records: RecordTransaction,
  {id, uploaderId, size}: UploadKey,
): Promise<AttachmentUpload | null> {
  const upload = await records.find('attachmentUploads', id);
  assertRule(
    'uploadIncomplete',
    !upload || (upload.uploaderId === uploaderId && upload.size === size),
  );
  return upload;
}

export function createChunk(
  records: RecordTransaction,
  attachmentId: string,
  {id}: ChunkRange,
  content: Buffer,
): void {
  records.create('attachmentChunks', {
    id,
    attachmentId,
    data: content.toString('base64'),
  });
}

/** Stores the next chunk of an upload. Repeating an earlier chunk has no effect. */
export async function appendChunk(
  records: RecordTransaction,
  key: UploadKey,
  range: ChunkRange,
  content: Buffer,
): Promise<void> {
  const upload =
    (await findUpload(records, key)) ??
    records.create('attachmentUploads', {
      ...key,
      storedChunkCount: 0,
      expiresAt: records.now + UPLOAD_RETENTION_DAYS * DAY_MS,
    });
  if (range.index < upload.storedChunkCount) return;
  assertRule('uploadIncomplete', range.index === upload.storedChunkCount);
  createChunk(records, key.id, range, content);
  records.update('attachmentUploads', upload, {
    storedChunkCount: range.index + 1,
  });
}

/** Ends an upload whose chunks are all stored. The caller creates the attachment. */
export async function completeUpload(
  records: RecordTransaction,
  key: UploadKey,
): Promise<void> {
  const upload = await findUpload(records, key);
  assertRule(
    'uploadIncomplete',
    upload?.storedChunkCount === listChunkRanges(key).length,
  );
  records.delete('attachmentUploads', upload);
}

/** Deletes the last chunk of an upload, or else the upload. Returns whether anything remains. */
async function deleteLastChunk(
  records: RecordTransaction,
  uploadId: string,
): Promise<boolean> {
  const upload = await records.find('attachmentUploads', uploadId);
  if (!upload) return false;
  const range = listChunkRanges(upload)[upload.storedChunkCount - 1];
  if (!range) {
    records.delete('attachmentUploads', upload);
    return false;
  }
  records.delete(
    'attachmentChunks',
    await records.get('attachmentChunks', range.id),
  );
  records.update('attachmentUploads', upload, {storedChunkCount: range.index});
  return true;
}

/** Deletes the files that no command or mail came to refer to. */
export async function deleteExpiredUploads(
  dependencies: Dependencies,
): Promise<void> {
  const query = buildQuery(attachmentQueries.expiredUploads, {
    range: {until: dependencies.getNow()},
  });
  const uploads = await listPageOfAllTenants(dependencies.firestore, query);
  for (const {tenantId, id} of uploads) {
    let hasRemainder = true;
    while (hasRemainder) {
      hasRemainder = await runAuditedTransaction(
        dependencies,
        {tenantId, cause: 'deleteExpiredUploads'},
        records => deleteLastChunk(records, id),
      );
    }
  }
}
