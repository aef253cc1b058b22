import {
  BLANK_CONTACT_FIELDS,
  MAX_NAME_LENGTH,
  type Customer,
  type Ticket,
} from '@servitakt/domain';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {IconTile} from '@app/components/icon-tile';
import {ListRow} from '@app/components/list-row';
import {showToast} from '@app/components/toast-host/showToast';
import {CustomerPickerSheet, useContactCommands} from '@app/features/customers';
import {useToggle} from '@app/hooks/useToggle';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useRecord} from '@app/sync';
import {useSenderSuggestion} from '../../hooks/useSenderSuggestion';
import {useTicketCommands} from '../../hooks/useTicketCommands';

interface Props {
  ticket: Ticket;
  email: string;
}

/** Adds the sender of a ticket without a customer as a contact, and assigns the ticket. */
export function UnknownSender({ticket, email}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const {createContact} = useContactCommands();
  const {updateTicket} = useTicketCommands();
  const suggestion = useSenderSuggestion(ticket.id, email);
  const picker = useToggle();
  const [isSaving, setIsSaving] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const customerId = chosenId ?? suggestion.customerId;
  const customer = useRecord('customers', customerId).record;

  async function addSender(target: Customer): Promise<boolean> {
    const existing = suggestion.contacts.find(
      contact => contact.customerId === target.id,
    );
    const contact = existing ?? {
      id: device.generateId(),
      name: suggestion.name.slice(0, MAX_NAME_LENGTH),
      customerId: target.id,
    };
    const fields = {...BLANK_CONTACT_FIELDS, name: contact.name, email};
    if (!existing && !(await createContact(contact.id, target, fields)))
      return false;
    return updateTicket(
      ticket,
      {customerId: target.id, contactId: contact.id},
      {customer: target, contact},
    );
  }

  async function saveSender(target: Customer): Promise<void> {
    setIsSaving(true);
    if (await addSender(target))
      showToast('success', t('triage.senderAdded', {name: target.name}));
    setIsSaving(false);
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={UserRoundSearch} tone="warning" />}
        title={t('triage.unknownSender', {name: suggestion.name})}
        subtitle={
          customer
            ? t(chosenId ? 'triage.chosenCustomer' : 'triage.likelyCustomer', {
                name: customer.name,
              })
            : t('triage.unknownSenderHint')
        }
      />
      <Button
        label={t('triage.addAsContact')}
        icon={UserRoundPlus}
        isBusy={isSaving}
        onPress={customer ? () => void saveSender(customer) : picker.open}
      />
      {customer && (
        <Button
          label={t('triage.otherCustomer')}
          variant="link"
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <CustomerPickerSheet
          allowsCreate
          newMailDomain={suggestion.mailDomain}
          selectedId={customerId}
          extraOptions={[]}
          onSelect={setChosenId}
          onClose={picker.close}
        />
      )}
    </Card>
  );
}
