import {buildQuery, customerQueries} from '@servitakt/domain';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ContactRow,
  CustomerRow,
  useCustomerSearch,
} from '@app/features/customers';
import {getTicketCaption, TicketRow, useTickets} from '@app/features/tickets';
import {useSearch} from '@app/sync';
import {ResultSection, type ResultsProps} from '../result-section';

function CustomerResults({text, onStateChange}: ResultsProps): ReactElement {
  const {t} = useTranslation();
  const customers = useCustomerSearch(text, {});
  return (
    <ResultSection
      title={t('navigation.customers')}
      list={customers}
      renderRow={customer => <CustomerRow customer={customer} />}
      onStateChange={onStateChange}
    />
  );
}

function ContactResults({text, onStateChange}: ResultsProps): ReactElement {
  const {t} = useTranslation();
  const contacts = useSearch(text, token =>
    buildQuery(customerQueries.contactSearch, {contains: token}),
  );
  return (
    <ResultSection
      title={t('customers.contacts')}
      list={contacts}
      renderRow={contact => (
        <ContactRow contact={contact} subtitle={contact.customerName} />
      )}
      onStateChange={onStateChange}
    />
  );
}

function TicketResults({text, onStateChange}: ResultsProps): ReactElement {
  const {t} = useTranslation();
  const tickets = useTickets({}, text);
  return (
    <ResultSection
      title={t('navigation.tickets')}
      list={tickets}
      renderRow={ticket => (
        <TicketRow ticket={ticket} subtitle={getTicketCaption(t, ticket)} />
      )}
      onStateChange={onStateChange}
    />
  );
}

/** In display order. A module makes its records searchable with one entry. */
export const SEARCH_SOURCES: Record<string, ComponentType<ResultsProps>> = {
  customers: CustomerResults,
  contacts: ContactResults,
  tickets: TicketResults,
};
