import type {Customer} from '@servitakt/domain';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Button} from '@app/components/button';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useToggle} from '@app/hooks/useToggle';
import {useRecords} from '@app/sync';
import {buildContactsQuery} from '../../queries';
import {ContactCreateSheet} from '../contact-create-sheet';

interface Props {
  customer: Customer;
  selectedId: string | null;
  onSelect: (contactId: string | null) => void;
  onClose: () => void;
}

export function ContactPickerSheet({
  customer,
  selectedId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const contacts = useRecords(buildContactsQuery(customer.id));
  const creation = useToggle();

  if (creation.isOpen)
    return (
      <ContactCreateSheet
        customer={customer}
        onCreated={onSelect}
        onClose={onClose}
      />
    );
  return (
    <OptionSheet
      title={t('customers.contact')}
      subtitle={customer.name}
      options={[
        {
          value: null,
          label: t('customers.noContact'),
          leading: <Avatar name={null} size={38} />,
        },
        ...contacts.rows.map(({id, name, email, phone}) => ({
          value: id,
          label: name,
          hint: email ?? phone,
          leading: <Avatar name={name} size={38} />,
        })),
      ]}
      footer={
        <>
          <LoadMoreButton list={contacts} />
          <Button
            label={t('customers.createContact')}
            icon={Plus}
            variant="secondary"
            onPress={creation.open}
          />
        </>
      }
      selectedValue={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
