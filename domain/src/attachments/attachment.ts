import {z} from 'zod';
import {
  customerScopeSchema,
  idSchema,
  instantSchema,
  nameSchema,
  recordSchema,
} from '../records/fields';

export const MAX_ATTACHMENT_MEGABYTES = 35;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
export const MAX_UPLOAD_COUNT = 10;
/** 512 KiB as Base64: half of Firestore's document limit, and one request on a slow network. */
export const CHUNK_BYTES = 384 * 1024;

/** What a parent record keeps of an attachment, so that showing it costs no read. */
export const attachmentInfoSchema = z.object({
  id: idSchema.max(56),
  name: nameSchema,
  contentType: z
    .string()
    .max(127)
    .regex(/^[\w.+-]+\/[\w.+-]+$/),
  size: z.number().int().min(0).max(MAX_ATTACHMENT_BYTES),
});
export type AttachmentInfo = z.infer<typeof attachmentInfoSchema>;

/** Returns `contentType` if it is a media type without parameters, else the type of unknown bytes. */
export function normalizeContentType(contentType: string | undefined): string {
  return (
    attachmentInfoSchema.shape.contentType.safeParse(contentType).data ??
    'application/octet-stream'
  );
}

/** Whether one command may carry `attachments`. */
export function isWithinUploadLimits(
  attachments: readonly Pick<AttachmentInfo, 'size'>[],
): boolean {
  const totalBytes = attachments.reduce((total, {size}) => total + size, 0);
  return (
    attachments.length <= MAX_UPLOAD_COUNT && totalBytes <= MAX_ATTACHMENT_BYTES
  );
}

/** The files of a command. Their chunks must have been uploaded. */
export const uploadedFilesSchema = z
  .array(attachmentInfoSchema)
  .refine(isWithinUploadLimits);

export const attachmentSchema = recordSchema.extend({
  ...attachmentInfoSchema.shape,
  ...customerScopeSchema.shape,
  ticketId: idSchema,
  entryId: idSchema,
  /** Whether the ticket's customer may read it. */
  isPublic: z.boolean(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** It has no scope of its own: the rules read that from the attachment. */
export const attachmentChunkSchema = recordSchema.extend({
  attachmentId: idSchema,
  /** Base64. */
  data: z.string(),
});

/** The progress of a file that no record refers to yet. Has the `id` of the future attachment. */
export const attachmentUploadSchema = recordSchema.extend({
  /** Null if the server stores the file. */
  uploaderId: idSchema.nullable(),
  size: attachmentInfoSchema.shape.size,
  storedChunkCount: z.number().int(),
  expiresAt: instantSchema,
});
export type AttachmentUpload = z.infer<typeof attachmentUploadSchema>;

export interface ChunkRange {
  /** The id of the chunk's document. */
  id: string;
  index: number;
  offset: number;
  length: number;
}

/** An empty file has one empty chunk. */
export function listChunkRanges({
  id,
  size,
}: Pick<AttachmentInfo, 'id' | 'size'>): ChunkRange[] {
  const chunkCount = Math.max(1, Math.ceil(size / CHUNK_BYTES));
  return Array.from({length: chunkCount}, (_, index) => {
    const offset = index * CHUNK_BYTES;
    return {
      id: `${id}_${index}`,
      index,
      offset,
      length: Math.min(CHUNK_BYTES, size - offset),
    };
  });
}
