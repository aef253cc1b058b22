import {
  callbackFieldsSchema,
  DEFAULT_CALLBACK_DELAY_MINUTES,
  type Callback,
  type CallbackCustomer,
  type CallbackFields,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {PickerField} from '@app/components/field/PickerField';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {
  buildContactsQuery,
  ContactPickerSheet,
  CustomerPickerSheet,
} from '@app/features/customers';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useRecord, useRecords} from '@app/sync';
import {DueField, getDueAtIn} from './DueField';

interface Props {
  /** Null for a new callback. */
  callback: Callback | null;
  onSave: (
    fields: CallbackFields,
    customer: CallbackCustomer,
  ) => Promise<boolean>;
}

function getInitialValues(callback: Callback | null): CallbackFields {
  if (callback) return callbackFieldsSchema.parse(callback);
  return {
    customerId: null,
    contactId: null,
    name: null,
    phone: '',
    note: '',
    dueAt: getDueAtIn(DEFAULT_CALLBACK_DELAY_MINUTES),
  };
}

export function CallbackForm({callback, onSave}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(callbackFieldsSchema, getInitialValues(callback));
  const {control} = form;
  const [customerId, contactId, dueAt] = useWatch({
    control,
    name: ['customerId', 'contactId', 'dueAt'],
  });
  const customer = useRecord('customers', customerId).record;
  const contacts = useRecords(
    customerId === null ? null : buildContactsQuery(customerId),
  ).rows;

  function changeFields(values: Partial<CallbackFields>): void {
    form.setValues(values, {shouldDirty: true});
  }

  function selectContact(nextId: string | null): void {
    const contact = contacts.find(({id}) => id === nextId);
    changeFields({
      contactId: nextId,
      ...(contact && {
        name: contact.name,
        phone: contact.phone ?? contact.mobilePhone ?? form.getValues('phone'),
      }),
    });
  }

  return (
    <FormScreen
      title={t(callback ? 'callbacks.edit' : 'callbacks.new')}
      form={form}
      onSave={fields => onSave(fields, customer)}>
      <PickerField
        label={t('customers.customer')}
        value={customer?.name}
        placeholder={t('tickets.noCustomer')}
        isDisabled={callback?.source === 'portal'}
        leading={customer && <Avatar name={customer.name} />}
        renderSheet={close => (
          <CustomerPickerSheet
            selectedId={customerId}
            extraOptions={[
              {
                value: null,
                label: t('tickets.noCustomer'),
                leading: <Avatar name={null} size={38} />,
              },
            ]}
            onSelect={nextId => {
              if (nextId !== customerId)
                changeFields({customerId: nextId, contactId: null});
            }}
            onClose={close}
          />
        )}
      />
      {customer && (
        <PickerField
          label={t('customers.contact')}
          value={contacts.find(({id}) => id === contactId)?.name}
          placeholder={t('customers.noContact')}
          renderSheet={close => (
            <ContactPickerSheet
              customer={customer}
              selectedId={contactId}
              onSelect={selectContact}
              onClose={close}
            />
          )}
        />
      )}
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('common.phone')}
      />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('common.name')}
      />
      <DueField
        dueAt={dueAt}
        onChange={nextDueAt => changeFields({dueAt: nextDueAt})}
      />
      <TextField
        control={control}
        name="note"
        kind="multiline"
        label={t('tickets.internalNote')}
      />
    </FormScreen>
  );
}
