import {
  contactFieldsSchema,
  formatAddress,
  getContactSite,
  type ContactFields,
  type Customer,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerField} from '@app/components/field/PickerField';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {ContactDuplicateWarning} from '../duplicate-warning';

interface Props {
  title: string;
  contactId: string;
  customer: Customer;
  initialFields: ContactFields;
  onSave: (fields: ContactFields) => Promise<boolean>;
}

export function ContactForm({
  title,
  contactId,
  customer,
  initialFields,
  onSave,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(contactFieldsSchema, initialFields);
  const {control} = form;
  const {value: siteId, onChange: setSiteId} = useController({
    control,
    name: 'siteId',
  }).field;
  const selectedSite = getContactSite(customer, siteId);

  return (
    <FormScreen title={title} form={form} onSave={onSave}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        kind="name"
        autoFocus={initialFields.name === ''}
      />
      <ContactDuplicateWarning
        control={control}
        customerId={customer.id}
        ownId={contactId}
      />
      <TextField
        control={control}
        name="jobTitle"
        label={t('records.fields.jobTitle')}
      />
      <TextField
        control={control}
        name="email"
        label={t('common.email')}
        hint={t('customers.contactEmailHint')}
        kind="email"
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        kind="phone"
      />
      <TextField
        control={control}
        name="mobilePhone"
        label={t('records.fields.mobilePhone')}
        kind="phone"
      />
      {customer.sites.length > 1 && (
        <PickerField
          label={t('customers.site')}
          value={selectedSite?.name ?? selectedSite?.city}
          placeholder={t('common.choose')}
          renderSheet={close => (
            <OptionSheet
              title={t('customers.site')}
              options={customer.sites.map(site => ({
                value: site.id,
                label: site.name ?? site.city,
                hint: formatAddress(site),
              }))}
              selectedValue={selectedSite?.id}
              onSelect={setSiteId}
              onClose={close}
            />
          )}
        />
      )}
    </FormScreen>
  );
}
