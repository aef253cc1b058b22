import type {PortalMessage, PortalTicket} from '@servitakt/domain';
import {useQueueEntries, useRecords, type RecordList} from '@app/sync';
import {buildMessagesQuery} from '../queries';

/**
 * The ticket's messages, newest first. The rules refuse the query while the
 * ticket does not exist on the server, so until then they come from the queue.
 */
export function usePortalMessages({
  id,
  number,
}: PortalTicket): RecordList<PortalMessage> {
  const messages = useRecords(number === null ? null : buildMessagesQuery(id));
  const entries = useQueueEntries();
  if (number !== null) return messages;
  const rows = entries
    .flatMap(({changes}) => changes)
    .filter(({collection}) => collection === 'portalMessages')
    .map(({record}) => record as PortalMessage)
    .filter(({ticketId}) => ticketId === id)
    .reverse();
  return {...messages, rows};
}
