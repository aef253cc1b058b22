import {contactFieldsSchema, type ContactFields} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '@app/components/notice';
import {
  customerFormSchema,
  type CustomerFormControl,
} from '../../customerFormSchema';
import {describeCustomer} from '../../describeCustomer';
import {
  useContactDuplicates,
  useCustomerDuplicates,
} from '../../hooks/useDuplicates';

const MAX_NAMED_DUPLICATE_COUNT = 3;

interface Duplicate {
  name: string;
  description: string;
  isArchived: boolean;
}

function DuplicateNotice({
  duplicates,
}: {
  duplicates: Duplicate[];
}): ReactElement | null {
  const {t} = useTranslation();
  if (duplicates.length === 0) return null;
  const names = duplicates
    .slice(0, MAX_NAMED_DUPLICATE_COUNT)
    .map(({name, description, isArchived}) =>
      t(isArchived ? 'customers.archivedDuplicate' : 'customers.duplicate', {
        name,
        description,
      }),
    )
    .join(', ');
  return (
    <Notice tone="warning" message={t('customers.duplicateWarning', {names})} />
  );
}

/** `ownId` is the id of the record in the form, which exists from the moment it is saved. */
export function CustomerDuplicateWarning({
  control,
  ownId,
}: {
  control: CustomerFormControl;
  ownId: string;
}): ReactElement {
  const {t} = useTranslation();
  const [name, vatId, mailDomains] = useWatch({
    control,
    name: ['name', 'vatId', 'mailDomains'],
  });
  const {shape} = customerFormSchema;
  const customers = useCustomerDuplicates(
    {
      name,
      vatId: shape.vatId.safeParse(vatId).data ?? null,
      mailDomains: shape.mailDomains.safeParse(mailDomains).data ?? [],
    },
    ownId,
  );
  return (
    <DuplicateNotice
      duplicates={customers.map(customer => ({
        ...customer,
        description: describeCustomer(t, customer),
      }))}
    />
  );
}

interface ContactProps {
  control: Control<ContactFields, unknown, ContactFields>;
  customerId: string;
  ownId: string;
}

export function ContactDuplicateWarning({
  control,
  customerId,
  ownId,
}: ContactProps): ReactElement {
  const [name, email, mobilePhone] = useWatch({
    control,
    name: ['name', 'email', 'mobilePhone'],
  });
  const {shape} = contactFieldsSchema;
  const contacts = useContactDuplicates(
    {
      name,
      email: shape.email.safeParse(email).data ?? null,
      mobilePhone: shape.mobilePhone.safeParse(mobilePhone).data ?? null,
    },
    customerId,
    ownId,
  );
  return (
    <DuplicateNotice
      duplicates={contacts.map(contact => ({
        ...contact,
        description: contact.customerName,
      }))}
    />
  );
}
