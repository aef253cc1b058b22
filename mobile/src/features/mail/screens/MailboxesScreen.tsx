import type {Mailbox} from '@servitakt/domain';
import Cloud from 'lucide-react-native/icons/cloud';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {IconTile} from '@app/components/icon-tile';
import {ListRow} from '@app/components/list-row';
import {ForbiddenScreen} from '@app/components/load-state/ForbiddenScreen';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {usePermission} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {MailboxStatus} from '../components/mailbox-status';
import type {Provider} from '../mailboxForm';
import {MAILBOXES_QUERY} from '../queries';
import {styles} from './styles';

const PROVIDERS: Provider[] = ['graph', 'imap'];

function ProviderIcon({provider}: {provider: Provider}): ReactElement {
  return provider === 'graph' ? (
    <IconTile icon={Cloud} />
  ) : (
    <IconTile icon={Server} tone="progress" />
  );
}

export function MailboxesScreen({
  navigation,
}: ScreenProps<'Mailboxes'>): ReactElement {
  const {t} = useTranslation();
  const mailboxes = useRecords(MAILBOXES_QUERY);
  const providerChoice = useToggle();
  const canManage = usePermission('manageMailboxes');
  if (!canManage) return <ForbiddenScreen title={t('mail.mailboxes')} />;
  const addAction = {
    icon: Plus,
    label: t('mail.connect'),
    onPress: providerChoice.open,
  };

  function renderMailbox(mailbox: Mailbox): ReactElement {
    const {provider} = mailbox.connection;
    return (
      <Card style={styles.mailboxCard}>
        <ListRow
          title={mailbox.email}
          subtitle={t(`mail.providers.${provider}`)}
          leading={<ProviderIcon provider={provider} />}
          onPress={() =>
            navigation.navigate('MailboxEdit', {mailboxId: mailbox.id})
          }
        />
        <MailboxStatus mailbox={mailbox} />
      </Card>
    );
  }

  return (
    <Screen title={t('mail.mailboxes')} actions={<IconButton {...addAction} />}>
      <PagedList
        list={mailboxes}
        renderRow={renderMailbox}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('mail.emptyTitle')}
            hint={t('mail.emptyHint')}
            action={addAction}
          />
        }
      />
      {providerChoice.isOpen && (
        <OptionSheet
          title={t('mail.connect')}
          options={PROVIDERS.map(provider => ({
            value: provider,
            label: t(`mail.providers.${provider}`),
            hint: t(`mail.providerHints.${provider}`),
            leading: <ProviderIcon provider={provider} />,
          }))}
          onSelect={provider =>
            navigation.navigate('MailboxCreate', {provider})
          }
          onClose={providerChoice.close}
        />
      )}
    </Screen>
  );
}
