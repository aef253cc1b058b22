import {z} from 'zod';
import type {CommandDefinition} from '../commands/commandDefinition';
import {attachmentInfoSchema, CHUNK_BYTES} from './attachment';

export const attachmentCommands = {
  /** The chunks of a file must arrive in order, before the command that refers to the file. */
  uploadAttachmentChunk: {
    permission: 'uploadAttachments',
    module: 'tickets',
    payloadSchema: attachmentInfoSchema.pick({id: true, size: true}).extend({
      index: z.number().int().min(0),
      /** Base64. */
      data: z.string().max((CHUNK_BYTES / 3) * 4),
    }),
  },
} satisfies Record<string, CommandDefinition>;
