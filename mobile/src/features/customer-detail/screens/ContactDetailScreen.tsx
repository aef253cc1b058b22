import {getContactSite} from '@servitakt/domain';
import Building from 'lucide-react-native/icons/building-2';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@app/components/icon-button';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup, ValueRow} from '@app/components/list-row';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {describeCustomer, useContactCommands} from '@app/features/customers';
import {PortalAccessCard} from '@app/features/portal';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {ArchiveButton} from '../components/archive-button';
import {DetailHero} from '../components/detail-hero';
import {LinkActions} from '../components/link-actions';
import {SiteCard} from '../components/site-card';

export function ContactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetail'>): ReactElement {
  const {t} = useTranslation();
  const {contactId} = route.params;
  const {setContactArchived} = useContactCommands();
  const state = useRecord('contacts', contactId);
  const contact = state.record;
  const customer = useRecord('customers', contact?.customerId ?? null).record;
  if (!contact)
    return <MissingRecordScreen title={t('customers.contact')} state={state} />;

  const {customerId} = contact;
  const site = customer && getContactSite(customer, contact.siteId);
  const phones = [
    {label: t('common.phone'), value: contact.phone},
    {label: t('records.fields.mobilePhone'), value: contact.mobilePhone},
  ];
  const emails = [{label: t('common.email'), value: contact.email}];
  const isArchived = contact.isArchived || customer?.isArchived;

  return (
    <Screen
      title={t('customers.contact')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('customers.editContact')}
          onPress={() => navigation.navigate('ContactEdit', {contactId})}
        />
      }>
      <ScrollBody>
        <DetailHero record={contact} caption={contact.jobTitle} />
        <LinkActions
          phones={phones}
          emails={emails}
          sites={site ? [site] : []}
          onCreateTicket={
            isArchived
              ? undefined
              : () =>
                  navigation.navigate('TicketCreate', {customerId, contactId})
          }
        />
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Building} tone="progress" />}
            title={customer?.name ?? contact.customerName}
            subtitle={customer && describeCustomer(t, customer)}
            onPress={() => navigation.navigate('CustomerDetail', {customerId})}
          />
          {[...phones, ...emails].map(
            ({label, value}) =>
              value && (
                <ValueRow key={label} label={label}>
                  {value}
                </ValueRow>
              ),
          )}
        </RowGroup>
        <PortalAccessCard contact={contact} isArchived={isArchived ?? false} />
        {site && <SiteCard site={site} />}
        <ArchiveButton
          record={contact}
          message={t('customers.archiveContactMessage')}
          onChange={value => void setContactArchived(contact, value)}
        />
      </ScrollBody>
    </Screen>
  );
}
