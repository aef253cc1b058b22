import {buildQuery, historyQueries, type RecordQuery} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';

function buildSubjectQuery(subjectId: string): RecordQuery<'customerEvents'> {
  return buildQuery(historyQueries.eventsByRecord, {equals: {subjectId}});
}

export const ticketEventScopeStep = defineJobStep(
  ticketId => buildQuery(historyQueries.eventsByRecord, {equals: {ticketId}}),
  async (records, event, ticketId) => {
    const {customerId, departmentId} = await records.get('tickets', ticketId);
    records.update('customerEvents', event, {customerId, departmentId});
  },
);

export const ticketEventTitleStep = defineJobStep(
  buildSubjectQuery,
  async (records, event, ticketId) => {
    const {title} = await records.get('tickets', ticketId);
    records.update('customerEvents', event, {title});
  },
);

export const contactEventTitleStep = defineJobStep(
  buildSubjectQuery,
  async (records, event, contactId) => {
    const {name} = await records.get('contacts', contactId);
    records.update('customerEvents', event, {title: name});
  },
);
