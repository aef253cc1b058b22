import type {PortalMessage, PortalTicket} from '@servitakt/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@app/components/avatar';
import {Card} from '@app/components/card';
import {EmptyState} from '@app/components/empty-state';
import {LoadState} from '@app/components/load-state';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {AttachmentList} from '@app/features/attachments';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {usePortalAccount} from '@app/providers/AccountContext';
import {useIsPendingSync} from '@app/sync';
import {usePortalMessages} from '../../hooks/usePortalMessages';
import {useStyles} from './styles';

function MessageCard({
  message,
  now,
}: {
  message: PortalMessage;
  now: number;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const {portalTenant} = usePortalAccount();
  const isPending = useIsPendingSync(message.id);
  const {authorName, isFromStaff, body, attachments, createdAt} = message;
  const time = isPending ? t('sync.pending') : formatTimestamp(createdAt, now);
  return (
    <Card style={isFromStaff ? styles.staffMessage : styles.customerMessage}>
      <Row>
        <Avatar name={authorName} size={32} />
        <View style={styles.author}>
          <Text variant="label" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {isFromStaff ? `${time} · ${portalTenant.name}` : time}
          </Text>
        </View>
      </Row>
      {body !== '' && <Text selectable>{body}</Text>}
      <AttachmentList attachments={attachments} />
    </Card>
  );
}

/** The ticket's public messages, oldest first. */
export function Conversation({ticket}: {ticket: PortalTicket}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const messages = usePortalMessages(ticket);
  if (messages.rows.length === 0)
    return (
      <LoadState
        isCompact
        state={messages}
        empty={
          <EmptyState
            isCompact
            icon={MessagesSquare}
            title={t('portal.noMessagesTitle')}
            hint={t('portal.noMessagesHint')}
          />
        }
      />
    );
  return (
    <>
      <LoadMoreButton list={messages} label={t('tickets.showEarlier')} />
      {[...messages.rows].reverse().map(message => (
        <MessageCard key={message.id} message={message} now={now} />
      ))}
    </>
  );
}
