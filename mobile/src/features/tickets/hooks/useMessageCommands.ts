import {
  buildNoteEntry,
  buildReplyEntry,
  type Draft,
  type MessageContent,
  type Recipients,
  type ReplyEntry,
  type Ticket,
  type TicketEntry,
} from '@servitakt/domain';
import {predictResponse} from '@app/features/sla';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {
  predictCreate,
  predictUpdate,
  useSubmit,
  type PendingChange,
  type Prediction,
} from '@app/sync';
import {getTicketLabel} from '../describeTicket';

/** Each function resolves to whether the command was queued. */
interface MessageCommands {
  addNote: (content: MessageContent) => Promise<boolean>;
  sendReply: (content: MessageContent & Recipients) => Promise<boolean>;
  retryReply: (entry: ReplyEntry) => Promise<boolean>;
}

export function useMessageCommands(ticket: Ticket): MessageCommands {
  const {generateId} = useDependencies().device;
  const author = useCurrentUser();
  const {submitCommand} = useSubmit();
  const label = getTicketLabel(ticket);

  function predictEntry(
    entry: Draft<TicketEntry>,
    {attachments}: MessageContent,
    ticketChanges: PendingChange[] = [],
  ): Prediction {
    return {
      label,
      files: attachments,
      predict: () => [
        predictCreate('ticketEntries', author.tenantId, entry),
        ...ticketChanges,
      ],
    };
  }

  return {
    addNote(content) {
      const id = generateId();
      return submitCommand(
        'addTicketNote',
        {...content, id, ticketId: ticket.id},
        predictEntry(buildNoteEntry({id, ticket, author}, content), content),
      );
    },
    sendReply(content) {
      const id = generateId();
      return submitCommand(
        'sendTicketReply',
        {...content, id, ticketId: ticket.id},
        predictEntry(
          buildReplyEntry({id, ticket, author}, content),
          content,
          predictResponse(ticket),
        ),
      );
    },
    retryReply: entry =>
      submitCommand(
        'retryTicketReply',
        {id: entry.id},
        {
          label,
          predict: () => [
            predictUpdate('ticketEntries', entry, {
              deliveryStatus: 'sending',
              deliveryError: null,
            }),
          ],
        },
      ),
  };
}
