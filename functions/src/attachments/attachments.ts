import {
  getRecordPath,
  listChunkRanges,
  type Attachment,
  type AttachmentInfo,
  type ChunkRange,
} from '@servitakt/domain';
import type {Dependencies} from '../dependencies';
import {decodeRecord} from '../records/firestoreQuery';
import type {RecordTransaction} from '../records/RecordTransaction';
import {runAuditedTransaction} from '../records/runAuditedTransaction';
import {appendChunk, completeUpload, createChunk} from './uploads';

/** 3 MiB: below Firestore's 10 MiB per transaction, and gRPC's default of 4 MiB per message. */
const CHUNKS_PER_TRANSACTION = 6;

/** The thread entry that an attachment belongs to. */
export type AttachmentParent = Pick<
  Attachment,
  'id' | 'ticketId' | 'customerId' | 'departmentId' | 'isPublic'
>;

/** A file that the server holds in memory. */
export interface ServerFile {
  info: AttachmentInfo;
  content: Buffer;
}

function sliceChunk(
  {content}: ServerFile,
  {offset, length}: ChunkRange,
): Buffer {
  return content.subarray(offset, offset + length);
}

function createAttachment(
  records: RecordTransaction,
  info: AttachmentInfo,
  {id, ticketId, customerId, departmentId, isPublic}: AttachmentParent,
): void {
  records.create('attachments', {
    ...info,
    entryId: id,
    ticketId,
    customerId,
    departmentId,
    isPublic,
  });
}

/** Turns complete uploads of `uploaderId` into attachments of `parent`. */
export async function attachUploads(
  records: RecordTransaction,
  infos: readonly AttachmentInfo[],
  uploaderId: string | null,
  parent: AttachmentParent,
): Promise<void> {
  await Promise.all(
    infos.map(async info => {
      await completeUpload(records, {id: info.id, size: info.size, uploaderId});
      createAttachment(records, info, parent);
    }),
  );
}

/** Stores `file` within the caller's transaction. A large file needs `uploadFile` and `attachUploads`. */
export function attachFile(
  records: RecordTransaction,
  file: ServerFile,
  parent: AttachmentParent,
): void {
  for (const range of listChunkRanges(file.info))
    createChunk(records, file.info.id, range, sliceChunk(file, range));
  createAttachment(records, file.info, parent);
}

/** Stores the chunks of `file` in several transactions. It can be repeated, also after `attachUploads`. */
export async function uploadFile(
  dependencies: Dependencies,
  scope: {tenantId: string; cause: string},
  file: ServerFile,
): Promise<void> {
  const {id, size} = file.info;
  const ranges = listChunkRanges(file.info);
  for (let index = 0; index < ranges.length; index += CHUNKS_PER_TRANSACTION) {
    await runAuditedTransaction(dependencies, scope, async records => {
      if (await records.find('attachments', id)) return;
      for (const range of ranges.slice(index, index + CHUNKS_PER_TRANSACTION))
        await appendChunk(
          records,
          {id, size, uploaderId: null},
          range,
          sliceChunk(file, range),
        );
    });
  }
}

export async function readAttachment(
  {firestore}: Dependencies,
  tenantId: string,
  info: AttachmentInfo,
): Promise<Buffer> {
  const snapshots = await firestore.getAll(
    ...listChunkRanges(info).map(({id}) =>
      firestore.doc(getRecordPath(tenantId, 'attachmentChunks', id)),
    ),
  );
  return Buffer.concat(
    snapshots.map(snapshot =>
      Buffer.from(decodeRecord<'attachmentChunks'>(snapshot).data, 'base64'),
    ),
  );
}
