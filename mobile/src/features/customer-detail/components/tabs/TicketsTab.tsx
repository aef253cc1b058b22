import type {Customer, Ticket} from '@servitakt/domain';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {RowList} from '@app/components/row-list';
import {Section} from '@app/components/section';
import {formatTicketNumber, TicketRow} from '@app/features/tickets';
import {useRecords} from '@app/sync';
import {buildCustomerTicketsQuery} from '../../queries';

export function TicketsTab({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const openTickets = useRecords(buildCustomerTicketsQuery(customer.id, false));
  const closedTickets = useRecords(
    buildCustomerTicketsQuery(customer.id, true),
  );
  const renderTicket = (ticket: Ticket): ReactElement => (
    <TicketRow
      ticket={ticket}
      subtitle={`${formatTicketNumber(t, ticket)} · ${ticket.assigneeName ?? t('tickets.unassigned')}`}
    />
  );
  return (
    <>
      <RowList
        list={openTickets}
        renderRow={renderTicket}
        empty={
          <EmptyState
            isCompact
            icon={TicketIcon}
            title={t('tickets.noOpenTitle')}
            hint={t('customers.noTicketsHint')}
          />
        }
      />
      {closedTickets.rows.length > 0 && (
        <Section title={t('customers.closedTickets')}>
          <RowList list={closedTickets} renderRow={renderTicket} />
        </Section>
      )}
    </>
  );
}
