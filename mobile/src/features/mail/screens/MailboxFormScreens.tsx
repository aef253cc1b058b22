import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {showToast} from '@app/components/toast-host/showToast';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {useOnlineCommand, useRecord} from '@app/sync';
import {MailboxForm} from '../components/mailbox-form';

export function MailboxCreateScreen({
  route,
}: ScreenProps<'MailboxCreate'>): ReactElement {
  return (
    <MailboxForm
      mailbox={null}
      provider={route.params.provider === 'graph' ? 'graph' : 'imap'}
    />
  );
}

export function MailboxEditScreen({
  navigation,
  route,
}: ScreenProps<'MailboxEdit'>): ReactElement {
  const {t} = useTranslation();
  const {mailboxId} = route.params;
  const runCommand = useOnlineCommand();
  const confirmation = useToggle();
  const state = useRecord('mailboxes', mailboxId);
  const mailbox = state.record;
  if (!mailbox)
    return <MissingRecordScreen title={t('mail.mailbox')} state={state} />;

  async function removeMailbox(): Promise<void> {
    if (!(await runCommand('removeMailbox', {id: mailboxId}))) return;
    showToast('success', t('mail.removed'));
    navigation.goBack();
  }

  return (
    <MailboxForm
      mailbox={mailbox}
      provider={mailbox.connection.provider}
      footer={
        <>
          <Button
            label={t('mail.remove')}
            variant="danger"
            onPress={confirmation.open}
          />
          {confirmation.isOpen && (
            <ConfirmSheet
              title={t('mail.removeTitle')}
              message={t('mail.removeMessage', {email: mailbox.email})}
              confirmLabel={t('mail.remove')}
              onConfirm={() => void removeMailbox()}
              onClose={confirmation.close}
            />
          )}
        </>
      }
    />
  );
}
