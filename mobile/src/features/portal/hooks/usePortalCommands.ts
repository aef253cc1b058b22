import {
  assertRatable,
  type CallbackRequest,
  type MessageContent,
  type PortalTicket,
  type RatingFields,
  type TicketRequest,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {predictCreate, predictUpdate, useSubmit} from '@app/sync';
import type {PendingChange} from '@app/sync/pendingChange';

/** Each function resolves to whether the command was queued. */
interface PortalCommands {
  createTicket: (id: string, request: TicketRequest) => Promise<boolean>;
  addMessage: (
    ticket: PortalTicket,
    content: MessageContent,
  ) => Promise<boolean>;
  rateTicket: (ticket: PortalTicket, fields: RatingFields) => Promise<boolean>;
  requestCallback: (request: CallbackRequest) => Promise<boolean>;
}

export function usePortalCommands(): PortalCommands {
  const {t} = useTranslation();
  const {generateId} = useDependencies().device;
  const {submitCommand} = useSubmit();
  const user = useCurrentUser();
  const {tenantId, name} = user;
  const customerId = user.customerId ?? '';

  function predictMessage(
    id: string,
    ticketId: string,
    {body, attachments = []}: MessageContent,
  ): PendingChange {
    return predictCreate('portalMessages', tenantId, {
      id,
      ticketId,
      customerId,
      authorName: name,
      isFromStaff: false,
      body,
      attachments,
    });
  }

  return {
    createTicket(id, request) {
      const {title, attachments} = request;
      return submitCommand(
        'createPortalTicket',
        {...request, id},
        {
          label: title,
          files: attachments,
          predict: () => [
            predictCreate('portalTickets', tenantId, {
              id,
              customerId,
              title,
              number: null,
              contactName: name,
              stage: 'received',
              isClosed: false,
              rating: null,
            }),
            predictMessage(generateId(), id, request),
          ],
        },
      );
    },

    addMessage(ticket, content) {
      const id = generateId();
      const reopening = ticket.isClosed
        ? [
            predictUpdate('portalTickets', ticket, {
              isClosed: false,
              stage: 'received',
            }),
          ]
        : [];
      return submitCommand(
        'addPortalMessage',
        {...content, id, ticketId: ticket.id},
        {
          label: ticket.title,
          files: content.attachments,
          predict: () => [predictMessage(id, ticket.id, content), ...reopening],
        },
      );
    },

    rateTicket: (ticket, fields) =>
      submitCommand(
        'rateTicket',
        {...fields, id: ticket.id},
        {
          label: ticket.title,
          predict: () => {
            assertRatable(ticket);
            return [
              predictUpdate('portalTickets', ticket, {
                rating: {...fields, authorName: name},
              }),
            ];
          },
        },
      ),

    requestCallback(request) {
      const id = generateId();
      return submitCommand(
        'requestCallback',
        {...request, id},
        {
          label: t('callbacks.callback'),
          predict: () => [
            predictCreate('portalCallbacks', tenantId, {
              ...request,
              id,
              customerId,
              name,
              doneAt: null,
            }),
          ],
        },
      );
    },
  };
}
