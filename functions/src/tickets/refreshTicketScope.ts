import {buildQuery, isPublicAfterMove, ticketQueries} from '@servitakt/domain';
import {ticketEventScopeStep} from '../history/eventSteps';
import {refreshAttachmentScopeStep} from '../attachments/refreshAttachmentScope';
import {defineJobStep} from '../jobs/jobStep';
import {ticketNotificationsStep} from '../notifications/scopeSteps';
import {refreshTaskScopeSteps} from '../tasks/refreshTaskScope';

/** Copies a ticket's customer and department to the records that belong to it. */
export const refreshTicketScopeSteps = [
  defineJobStep(
    ticketId => buildQuery(ticketQueries.entries, {equals: {ticketId}}),
    async (records, entry, ticketId) => {
      const {customerId, departmentId} = await records.get('tickets', ticketId);
      records.update('ticketEntries', entry, {
        customerId,
        departmentId,
        isPublic: isPublicAfterMove(entry, customerId),
      });
    },
  ),
  ticketNotificationsStep,
  ticketEventScopeStep,
  refreshAttachmentScopeStep,
  ...refreshTaskScopeSteps,
];
