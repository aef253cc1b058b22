import {customerFieldsSchema, type CustomerFields} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {Row} from '@app/components/row';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {
  buildCustomerFormValues,
  customerFormSchema,
} from '../../customerFormSchema';
import {useUniquenessCheck} from '../../hooks/useUniquenessCheck';
import {CustomerDuplicateWarning} from '../duplicate-warning';
import {DepartmentField} from './DepartmentField';
import {AdditionalPhoneFields, MailDomainFields} from './ListFields';
import {SiteFields} from './SiteFields';
import {styles} from './styles';

interface Props {
  customerId: string;
  isNew: boolean;
  initialFields: CustomerFields;
  onSave: (fields: CustomerFields) => Promise<boolean>;
  onSaved?: () => void;
}

export function CustomerForm({
  customerId,
  isNew,
  initialFields,
  onSave,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(
    customerFormSchema,
    buildCustomerFormValues(initialFields),
  );
  const {control} = form;
  const checkUniqueness = useUniquenessCheck(form, customerId);
  const {value: type, onChange: setType} = useController({
    control,
    name: 'type',
  }).field;

  return (
    <FormScreen
      title={t(
        isNew ? `customers.newTitles.${type}` : `customers.editTitles.${type}`,
      )}
      form={form}
      onSave={async fields => checkUniqueness(fields) && onSave(fields)}
      onSaved={onSaved}>
      <SegmentedControl
        options={customerFieldsSchema.shape.type.options.map(value => ({
          value,
          label: t(`customers.types.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <TextField
        control={control}
        name="name"
        label={t('customers.companyName')}
        kind="name"
        autoFocus={isNew}
      />
      <CustomerDuplicateWarning control={control} ownId={customerId} />
      <Row style={styles.fieldRow}>
        <View style={styles.narrowColumn}>
          <TextField
            control={control}
            name="number"
            label={t('customers.number')}
            placeholder={
              initialFields.number?.toString() ??
              t('customers.numberPlaceholder')
            }
            inputMode="numeric"
          />
        </View>
        <View style={styles.wideColumn}>
          <TextField
            control={control}
            name="vatId"
            label={t('customers.vatId')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </Row>
      <DepartmentField control={control} isNewCustomer={isNew} />
      <View style={styles.section}>
        <Section title={t('customers.contactDetails')}>
          <TextField
            control={control}
            name="email"
            label={t('common.email')}
            kind="email"
          />
          <TextField
            control={control}
            name="phone"
            label={t('common.phone')}
            kind="phone"
          />
          <AdditionalPhoneFields control={control} />
        </Section>
      </View>
      <View style={styles.section}>
        <Section title={t('customers.sites')}>
          <SiteFields control={control} />
        </Section>
      </View>
      <View style={styles.section}>
        <Section title={t('customers.mailIntake')}>
          <MailDomainFields control={control} />
        </Section>
      </View>
    </FormScreen>
  );
}
