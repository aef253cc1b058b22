import {
  buildFieldUpdate,
  companyFieldsSchema,
  languageSchema,
} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '@app/components/field';
import {StateField} from '@app/components/field/StateField';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useAccount} from '@app/providers/AccountContext';
import {useOnlineCommand} from '@app/sync';

export function CompanyScreen(): ReactElement {
  const {t} = useTranslation();
  const runCommand = useOnlineCommand();
  // The edit is compared with the version it started from, not with later updates.
  const [tenant] = useState(useAccount().tenant);
  const form = useSchemaForm(companyFieldsSchema, tenant);
  const {control} = form;
  const language = useController({control, name: 'language'}).field;

  return (
    <FormScreen
      title={t('company.title')}
      form={form}
      onSave={fields =>
        runCommand('updateCompany', buildFieldUpdate(tenant, fields))
      }>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('company.name')}
      />
      <Field label={t('company.language')} hint={t('company.languageHint')}>
        <SegmentedControl
          options={languageSchema.options.map(value => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={language.value}
          onChange={language.onChange}
        />
      </Field>
      <Section title={t('company.address')}>
        <TextField
          control={control}
          name="street"
          kind="name"
          autoComplete="street-address"
          label={t('records.fields.street')}
        />
        <TextField
          control={control}
          name="postalCode"
          inputMode="numeric"
          autoComplete="postal-code"
          label={t('records.fields.postalCode')}
        />
        <TextField
          control={control}
          name="city"
          kind="name"
          label={t('records.fields.city')}
        />
        <StateField control={control} name="state" />
      </Section>
      <Section title={t('company.contact')}>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('common.email')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('common.phone')}
        />
      </Section>
      <Section title={t('company.tax')}>
        <TextField
          control={control}
          name="vatId"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('records.fields.vatId')}
        />
        <TextField
          control={control}
          name="taxNumber"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          label={t('records.fields.taxNumber')}
        />
      </Section>
    </FormScreen>
  );
}
