import {signatureFieldsSchema, type RecordOf} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {useAccount, useCurrentUser} from '@app/providers/AccountContext';
import {useRecord, useSubmit} from '@app/sync';

function SignatureForm({
  stored,
}: {
  stored: RecordOf<'mailSignatures'> | null;
}): ReactElement {
  const {t} = useTranslation();
  const {user, tenant} = useAccount();
  const {submitOwnRecord} = useSubmit();
  const form = useSchemaForm(signatureFieldsSchema, {
    signature: stored?.signature ?? '',
  });
  const title = t('records.fields.signature');

  function saveSignature({signature}: {signature: string}): Promise<boolean> {
    const now = Date.now();
    const record = {
      id: user.id,
      tenantId: tenant.id,
      ownerId: user.id,
      createdAt: stored?.createdAt ?? now,
      updatedAt: now,
      signature,
    };
    return submitOwnRecord('mailSignatures', record, title);
  }

  return (
    <FormScreen title={title} form={form} onSave={saveSignature}>
      <TextField
        control={form.control}
        name="signature"
        label={title}
        hint={t('mail.signatureFieldHint')}
        placeholder={t('mail.signaturePlaceholder', {
          name: user.name,
          company: tenant.name,
        })}
        kind="multiline"
      />
    </FormScreen>
  );
}

export function SignatureScreen(): ReactElement {
  const {t} = useTranslation();
  const state = useRecord('mailSignatures', useCurrentUser().id);
  return state.status === 'ready' ? (
    <SignatureForm stored={state.record} />
  ) : (
    <MissingRecordScreen title={t('records.fields.signature')} state={state} />
  );
}
