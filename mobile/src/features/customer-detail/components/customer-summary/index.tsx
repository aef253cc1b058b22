import {useNavigation} from '@react-navigation/native';
import type {Customer} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildContactsQuery, describeCustomer} from '@app/features/customers';
import {formatCount, useRecords, useTotals} from '@app/sync';
import {buildCustomerTicketsQuery} from '../../queries';
import {DetailHero} from '../detail-hero';
import {LinkActions} from '../link-actions';

/** The hero with the customer's figures, and the action bar. */
export function CustomerSummary({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const customerId = customer.id;
  const contactsQuery = buildContactsQuery(customerId);
  const contacts = useRecords(contactsQuery).rows;
  const contactTotals = useTotals(contactsQuery);
  const openTotals = useTotals(buildCustomerTicketsQuery(customerId, false));
  const closedTotals = useTotals(buildCustomerTicketsQuery(customerId, true));

  return (
    <>
      <DetailHero
        record={customer}
        caption={describeCustomer(t, customer)}
        figures={[
          {label: t('customers.openTickets'), value: formatCount(openTotals)},
          {
            label: t('customers.closedTickets'),
            value: formatCount(closedTotals),
          },
          {label: t('customers.contacts'), value: formatCount(contactTotals)},
        ]}
      />
      <LinkActions
        phones={[
          {label: t('customers.mainPhone'), value: customer.phone},
          ...customer.additionalPhones.map(({label, phone}) => ({
            label: label ?? t('common.phone'),
            value: phone,
          })),
          ...contacts.map(({name, phone, mobilePhone}) => ({
            label: name,
            value: phone ?? mobilePhone,
          })),
        ]}
        emails={[customer, ...contacts].map(({name, email}) => ({
          label: name,
          value: email,
        }))}
        sites={customer.sites}
        onCreateTicket={
          customer.isArchived
            ? undefined
            : () => navigation.navigate('TicketCreate', {customerId})
        }
      />
    </>
  );
}
