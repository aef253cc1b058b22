import type {Ticket} from '@servitakt/domain';
import type {TFunction} from 'i18next';

export function formatTicketNumber(t: TFunction, {number}: Ticket): string {
  return number === null ? t('common.noNumber') : `#${number}`;
}

export function getTicketLabel({number, title}: Ticket): string {
  return number === null ? title : `#${number} ${title}`;
}

/** The number and who is asking. */
export function getTicketCaption(t: TFunction, ticket: Ticket): string {
  return `${formatTicketNumber(t, ticket)} · ${ticket.customerName ?? ticket.requesterEmail ?? t('tickets.noCustomer')}`;
}
