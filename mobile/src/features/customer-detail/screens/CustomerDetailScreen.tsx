import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar} from '@app/components/action-bar';
import {Avatar} from '@app/components/avatar';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {ListRow, RowGroup} from '@app/components/list-row';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Row} from '@app/components/row';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import {
  buildContactsQuery,
  ContactCreateSheet,
  describeCustomer,
} from '@app/features/customers';
import {buildTicketsQuery, TicketList} from '@app/features/tickets';
import {useOpenLink} from '@app/hooks/useOpenLink';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord, useRecords} from '@app/sync';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactElement {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const {callPhone, writeMail} = useOpenLink();
  const contactCreation = useToggle();
  const state = useRecord('customers', customerId);
  const contacts = useRecords(buildContactsQuery(customerId));
  const tickets = useRecords(buildTicketsQuery({customerId}));
  const customer = state.record;
  if (!customer)
    return (
      <MissingRecordScreen title={t('customers.customer')} state={state} />
    );

  const {phone} = customer;
  const header = (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={customer.name} size={56} />}
          title={customer.name}
          subtitle={describeCustomer(t, customer)}
        />
      </RowGroup>
      <ActionBar
        actions={[
          {
            icon: Plus,
            label: t('tickets.ticket'),
            onPress: () => navigation.navigate('TicketCreate', {customerId}),
          },
          {
            icon: UserPlus,
            label: t('customers.contact'),
            onPress: contactCreation.open,
          },
          {
            icon: Phone,
            label: t('common.call'),
            onPress: phone ? () => callPhone(phone) : undefined,
          },
        ]}
      />
      {contacts.rows.length > 0 && (
        <Section title={t('customers.contacts')}>
          <RowGroup>
            {contacts.rows.map(({id, name, email, phone: contactPhone}) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} size={38} />}
                title={name}
                subtitle={email ?? contactPhone}
                trailing={
                  <Row>
                    {contactPhone && (
                      <IconButton
                        icon={Phone}
                        label={t('common.call')}
                        color="text"
                        onPress={() => callPhone(contactPhone)}
                      />
                    )}
                    {email && (
                      <IconButton
                        icon={Mail}
                        label={t('common.email')}
                        color="text"
                        onPress={() => writeMail(email)}
                      />
                    )}
                  </Row>
                }
              />
            ))}
          </RowGroup>
          <LoadMoreButton list={contacts} />
        </Section>
      )}
      <Section title={t('navigation.tickets')} />
    </>
  );

  return (
    <Screen title={t('customers.customer')}>
      <TicketList
        tickets={tickets}
        header={header}
        empty={
          <EmptyState
            isCompact
            icon={Ticket}
            title={t('tickets.emptyTitle')}
            hint={t('customers.noTicketsHint')}
          />
        }
      />
      {contactCreation.isOpen && (
        <ContactCreateSheet
          customer={customer}
          onClose={contactCreation.close}
        />
      )}
    </Screen>
  );
}
