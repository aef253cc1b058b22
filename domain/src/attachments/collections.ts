import type {CollectionDefinition} from '../records/collectionDefinition';
import {
  attachmentChunkSchema,
  attachmentSchema,
  attachmentUploadSchema,
} from './attachment';

export const attachmentCollections = {
  attachments: {
    schema: attachmentSchema,
    readableBy: 'workTickets',
    isDepartmentScoped: true,
  },
  attachmentChunks: {
    schema: attachmentChunkSchema,
    readableBy: 'workTickets',
    isAuditDetail: true,
    isSecret: true,
    unindexedFields: ['data'],
  },
  attachmentUploads: {
    schema: attachmentUploadSchema,
    readableBy: 'server',
    isTopLevel: true,
    isUnaudited: true,
  },
} satisfies Record<string, CollectionDefinition>;
