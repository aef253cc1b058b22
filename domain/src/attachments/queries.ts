import {defineQuery} from '../queries/queryDefinition';

export const attachmentQueries = {
  attachments: defineQuery({
    collection: 'attachments',
    equalityFields: ['ticketId'],
    orderBy: [],
  }),
  expiredUploads: defineQuery({
    collection: 'attachmentUploads',
    equalityFields: [],
    hasRange: true,
    orderBy: [{field: 'expiresAt', direction: 'asc'}],
  }),
};
