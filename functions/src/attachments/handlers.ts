import {FailureError, listChunkRanges} from '@servitakt/domain';
import type {CommandHandler} from '../commands/CommandContext';
import {appendChunk} from './uploads';

const uploadAttachmentChunk: CommandHandler<'uploadAttachmentChunk'> = async (
  {records, caller},
  {id, size, index, data},
) => {
  const range = listChunkRanges({id, size})[index];
  const content = Buffer.from(data, 'base64');
  if (range?.length !== content.length)
    throw new FailureError({kind: 'invalidInput', fields: ['index', 'data']});
  await appendChunk(records, {id, size, uploaderId: caller.id}, range, content);
};

export const attachmentHandlers = {uploadAttachmentChunk};
