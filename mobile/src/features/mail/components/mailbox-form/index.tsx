import {getCalendarDay, type Mailbox} from '@servitakt/domain';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {DateField} from '@app/components/date-sheet/DateField';
import {TextField} from '@app/components/field/TextField';
import {FormScreen} from '@app/components/form-screen';
import {RowGroup} from '@app/components/list-row';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {Section} from '@app/components/section';
import {SwitchRow} from '@app/components/switch-row';
import {showToast} from '@app/components/toast-host/showToast';
import {useNow} from '@app/hooks/useNow';
import {useSchemaForm} from '@app/hooks/useSchemaForm';
import {usePermission} from '@app/providers/AccountContext';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useOnlineCommand} from '@app/sync';
import {useMailboxTest} from '../../hooks/useMailboxTest';
import {
  buildMailboxFormSchema,
  getMailboxInput,
  type MailboxValues,
  type Provider,
} from '../../mailboxForm';
import {MailboxStatus} from '../mailbox-status';
import {ServerFields} from './ServerFields';
import {SetupSteps} from './SetupSteps';
import {TestResultSheet} from './TestResultSheet';

interface Props {
  /** Null adds a mailbox. */
  mailbox: Mailbox | null;
  provider: Provider;
  footer?: ReactNode;
}

export function MailboxForm({mailbox, provider, footer}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useDependencies();
  const now = useNow();
  const runCommand = useOnlineCommand();
  const {runTest, clearResult, result, isRunning} = useMailboxTest();
  const [id] = useState(() => mailbox?.id ?? device.generateId());
  const form = useSchemaForm(
    buildMailboxFormSchema(mailbox),
    getMailboxInput(mailbox, provider, now),
  );
  const {control} = form;
  const canManage = usePermission('manageMailboxes');
  if (!canManage) return <ForbiddenScreen title={t('mail.mailbox')} />;

  async function saveMailbox(values: MailboxValues): Promise<boolean> {
    const isSaved = mailbox
      ? await runCommand('updateMailbox', {...values, id})
      : await runCommand('addMailbox', {
          ...values,
          id,
          password: values.password ?? '',
        });
    if (isSaved) showToast('success', t('mail.saved'));
    return isSaved;
  }

  return (
    <FormScreen
      title={t(`mail.providers.${provider}`)}
      form={form}
      saveLabel={mailbox ? undefined : t('mail.connect')}
      onSave={saveMailbox}>
      {mailbox ? (
        <Card>
          <MailboxStatus mailbox={mailbox} />
        </Card>
      ) : (
        <SetupSteps provider={provider} />
      )}
      <TextField
        control={control}
        name="email"
        label={t('mail.address')}
        placeholder={t('mail.addressPlaceholder')}
        hint={t('mail.addressHint')}
        kind="email"
      />
      {provider === 'graph' ? (
        <>
          <TextField
            control={control}
            name="connection.directoryId"
            label={t('mail.directoryId')}
            kind="url"
          />
          <TextField
            control={control}
            name="connection.clientId"
            label={t('mail.clientId')}
            kind="url"
          />
        </>
      ) : (
        <TextField
          control={control}
          name="connection.username"
          label={t('mail.username')}
          hint={t('mail.usernameHint')}
          kind="email"
        />
      )}
      <TextField
        control={control}
        name="password"
        label={t(`mail.passwords.${provider}`)}
        hint={t(mailbox ? 'mail.keepPasswordHint' : 'mail.passwordHint')}
        kind="password"
        autoComplete="off"
      />
      {provider === 'imap' && (
        <>
          <ServerFields form={form} kind="imap" />
          <ServerFields form={form} kind="smtp" />
        </>
      )}
      <Button
        label={t('mail.test')}
        icon={PlugZap}
        variant="secondary"
        isBusy={isRunning}
        onPress={() =>
          void form.handleSubmit(({email, connection, password}) =>
            runTest({id, email, connection, password}),
          )()
        }
      />
      <Section title={t('mail.intake')}>
        <DateField
          control={control}
          name="importFromDay"
          label={t('records.fields.importFromAt')}
          hint={t('mail.importFromHint')}
          maxDay={getCalendarDay(now)}
        />
        <RowGroup>
          <Controller
            control={control}
            name="sendsAcknowledgement"
            render={({field}) => (
              <SwitchRow
                label={t('records.fields.sendsAcknowledgement')}
                hint={t('mail.acknowledgementHint')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      </Section>
      {mailbox && <SetupSteps provider={provider} />}
      {footer}
      {result && <TestResultSheet result={result} onClose={clearResult} />}
    </FormScreen>
  );
}
