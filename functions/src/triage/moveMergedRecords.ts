import {
  attachmentQueries,
  buildQuery,
  isPublicAfterMove,
  taskQueries,
  ticketQueries,
  triageQueries,
  type CustomerScope,
} from '@servitakt/domain';
import {defineJobStep} from '../jobs/jobStep';
import type {RecordTransaction} from '../records/RecordTransaction';
import {followMerges} from './followMerges';

async function readTargetFields(
  records: RecordTransaction,
  sourceId: string,
): Promise<CustomerScope & {ticketId: string}> {
  const source = await records.get('tickets', sourceId);
  const {id, customerId, departmentId} = await followMerges(records, source);
  return {ticketId: id, customerId, departmentId};
}

/** Moves what belongs to a merged ticket to its target. History entries describe the source and stay. */
export const moveMergedRecordsSteps = [
  defineJobStep(
    ticketId =>
      buildQuery(triageQueries.knownMailsByTicket, {equals: {ticketId}}),
    async (records, mail, sourceId) => {
      const {ticketId} = await readTargetFields(records, sourceId);
      records.update('knownMails', mail, {ticketId});
    },
  ),
  defineJobStep(
    ticketId => buildQuery(ticketQueries.entries, {equals: {ticketId}}),
    async (records, entry, sourceId) => {
      if (entry.kind === 'history') return;
      const fields = await readTargetFields(records, sourceId);
      records.update('ticketEntries', entry, {
        ...fields,
        isPublic: isPublicAfterMove(entry, fields.customerId),
      });
    },
  ),
  defineJobStep(
    ticketId => buildQuery(attachmentQueries.attachments, {equals: {ticketId}}),
    async (records, attachment, sourceId) => {
      const fields = await readTargetFields(records, sourceId);
      records.update('attachments', attachment, {
        ...fields,
        isPublic: isPublicAfterMove(attachment, fields.customerId),
      });
    },
  ),
  defineJobStep(
    ticketId => buildQuery(taskQueries.tasks, {equals: {ticketId}}),
    async (records, task, sourceId) => {
      records.update('tasks', task, await readTargetFields(records, sourceId));
    },
  ),
  defineJobStep(
    ticketId => buildQuery(taskQueries.itemsByTicket, {equals: {ticketId}}),
    async (records, item, sourceId) => {
      const fields = await readTargetFields(records, sourceId);
      records.update('checklistItems', item, fields);
    },
  ),
];
