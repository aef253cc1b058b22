import {
  commandDefinitions,
  idSchema,
  isCommandType,
  type CollectionName,
  type Command,
  type CommandType,
  type PayloadOf,
} from '@servitakt/domain';
import type {RecordTransaction} from '../records/RecordTransaction';

type RecordKey = [collection: CollectionName, id: string | undefined];

/** The records that the handlers of frequent commands would otherwise read one after another. */
const keyListers: {
  [Type in CommandType]?: (payload: PayloadOf<Type>) => RecordKey[];
} = {
  changeTicketStatus: ({id, changes, baseValues}) => [
    ['tickets', id],
    ['workflowStatuses', changes.statusId],
    ['workflowStatuses', idSchema.safeParse(baseValues.statusId).data],
  ],
  updateTicket: ({id}) => [['tickets', id]],
  addTicketNote: ({ticketId}) => [['tickets', ticketId]],
};

function listKeys<Type extends CommandType>(
  type: Type,
  payload: PayloadOf<Type>,
): RecordKey[] {
  return keyListers[type]?.(payload) ?? [];
}

/** Fills the transaction's cache in the round trip that reads the session. It decides nothing. */
export async function prefetchRecords(
  records: RecordTransaction,
  {type, payload}: Command,
): Promise<void> {
  if (!isCommandType(type) || !keyListers[type]) return;
  const result = commandDefinitions[type].payloadSchema.safeParse(payload);
  if (!result.success) return;
  await Promise.all(
    listKeys(type, result.data as PayloadOf<CommandType>).flatMap(
      ([collection, id]) => (id ? [records.find(collection, id)] : []),
    ),
  );
}
