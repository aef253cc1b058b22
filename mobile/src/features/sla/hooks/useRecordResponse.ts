import {getTicketLabel, type Ticket} from '@servitakt/domain';
import {useSubmit} from '@app/sync';
import {predictResponse} from '../predictResponse';

/** The returned function resolves to whether the command was queued. */
export function useRecordResponse(): (ticket: Ticket) => Promise<boolean> {
  const {submitCommand} = useSubmit();
  return ticket =>
    submitCommand(
      'recordTicketResponse',
      {id: ticket.id},
      {
        label: getTicketLabel({
          ticketNumber: ticket.number,
          ticketTitle: ticket.title,
        }),
        predict: () => predictResponse(ticket),
      },
    );
}
