import {useNavigation} from '@react-navigation/native';
import type {Contact, Customer} from '@servitakt/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {EmptyState} from '@app/components/empty-state';
import {RowList} from '@app/components/row-list';
import {Section} from '@app/components/section';
import {buildContactsQuery, ContactRow} from '@app/features/customers';
import {useRecords} from '@app/sync';

function renderContact(contact: Contact): ReactElement {
  return (
    <ContactRow
      contact={contact}
      subtitle={contact.jobTitle ?? contact.email ?? contact.phone}
    />
  );
}

export function ContactsTab({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const contacts = useRecords(buildContactsQuery(customer.id));
  const archivedContacts = useRecords(buildContactsQuery(customer.id, true));
  return (
    <>
      <RowList
        list={contacts}
        renderRow={renderContact}
        empty={
          <EmptyState
            isCompact
            icon={Users}
            title={t('customers.noContactsTitle')}
            hint={t('customers.noContactsHint')}
          />
        }
      />
      <Button
        label={t('customers.createContact')}
        icon={UserPlus}
        variant="secondary"
        onPress={() =>
          navigation.navigate('ContactCreate', {customerId: customer.id})
        }
      />
      {archivedContacts.rows.length > 0 && (
        <Section title={t('customers.archiveFilter')}>
          <RowList list={archivedContacts} renderRow={renderContact} />
        </Section>
      )}
    </>
  );
}
