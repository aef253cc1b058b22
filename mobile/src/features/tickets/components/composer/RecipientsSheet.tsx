import {
  emailSchema,
  recipientsSchema,
  type Recipients,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {TextField} from '@app/components/field/TextField';
import {ValueRow} from '@app/components/list-row';
import {FormSheet} from '@app/components/sheet/FormSheet';
import {useSignature} from '@app/features/mail';
import {useSchemaForm} from '@app/hooks/useSchemaForm';

/** The field shows the first issue of any address, so the issues get the field's own path. */
const ccTextSchema = z.string().transform((text, context) => {
  const addresses = text.split(/[\s,;]+/).filter(Boolean);
  if (addresses.some(address => !emailSchema.safeParse(address).success))
    context.issues.push({code: 'invalid_format', format: 'email', input: text});
  return addresses;
});

const formSchema = recipientsSchema.extend({
  cc: ccTextSchema.pipe(recipientsSchema.shape.cc),
});

interface Props {
  recipients: Recipients | null;
  onSave: (recipients: Recipients) => void;
  onClose: () => void;
}

export function RecipientsSheet({
  recipients,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const signature = useSignature();
  const form = useSchemaForm(formSchema, {
    to: recipients?.to ?? '',
    cc: recipients?.cc.join(', ') ?? '',
  });
  return (
    <FormSheet
      title={t('tickets.recipients')}
      form={form}
      onClose={onClose}
      onSave={values => {
        onSave(values);
        return Promise.resolve(true);
      }}>
      <TextField
        control={form.control}
        name="to"
        label={t('records.fields.to')}
        kind="email"
      />
      <TextField
        control={form.control}
        name="cc"
        label={t('records.fields.cc')}
        hint={t('tickets.ccHint')}
        kind="email"
      />
      <ValueRow label={t('records.fields.signature')}>
        {signature || t('tickets.noSignature')}
      </ValueRow>
    </FormSheet>
  );
}
