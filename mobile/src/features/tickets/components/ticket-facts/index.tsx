import type {Ticket} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, ValueRow} from '@app/components/list-row';
import {useFormat} from '@app/i18n/useFormat';

export function TicketFacts({ticket}: {ticket: Ticket}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatDuration} = useFormat();
  return (
    <RowGroup>
      <ValueRow label={t('customers.customer')}>
        {ticket.customerName ?? t('tickets.noCustomer')}
      </ValueRow>
      <ValueRow label={t('customers.contact')}>
        {ticket.contactName ??
          ticket.requesterEmail ??
          t('customers.noContact')}
      </ValueRow>
      <ValueRow label={t('records.fields.categoryId')}>
        {ticket.categoryName ?? t('workflow.noCategory')}
      </ValueRow>
      {ticket.requiredSkills.length > 0 && (
        <ValueRow label={t('records.fields.requiredSkills')}>
          {ticket.requiredSkills.join(', ')}
        </ValueRow>
      )}
      <ValueRow label={t('tickets.assignee')}>
        {ticket.assigneeName ?? t('tickets.unassigned')}
      </ValueRow>
      <ValueRow label={t('records.fields.estimatedMinutes')}>
        {t('common.hours', {duration: formatDuration(ticket.estimatedMinutes)})}
      </ValueRow>
      <ValueRow
        label={t(
          'tickets.received',
        )}>{`${formatDateTime(ticket.createdAt)} · ${t(`tickets.sources.${ticket.source}`)}`}</ValueRow>
      {ticket.closedAt !== null && (
        <ValueRow label={t('tickets.closedAt')}>
          {formatDateTime(ticket.closedAt)}
        </ValueRow>
      )}
    </RowGroup>
  );
}
