import {
  attachmentQueries,
  buildQuery,
  isPublicAfterMove,
} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';

/** Copies a ticket's customer and department to its attachments. Chunks have no scope to update. */
export const refreshAttachmentScopeStep = defineJobStep(
  ticketId => buildQuery(attachmentQueries.attachments, {equals: {ticketId}}),
  async (records, attachment, ticketId) => {
    const {customerId, departmentId} = await records.get('tickets', ticketId);
    records.update('attachments', attachment, {
      customerId,
      departmentId,
      isPublic: isPublicAfterMove(attachment, customerId),
    });
  },
);
