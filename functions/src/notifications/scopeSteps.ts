import {buildQuery, notificationQueries} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';

/** Copies a ticket's customer and department to its notifications. */
export const ticketNotificationsStep = defineJobStep(
  ticketId => buildQuery(notificationQueries.byTicket, {equals: {ticketId}}),
  async (records, notification, ticketId) => {
    const {customerId, departmentId} = await records.get('tickets', ticketId);
    records.update('notifications', notification, {customerId, departmentId});
  },
);
