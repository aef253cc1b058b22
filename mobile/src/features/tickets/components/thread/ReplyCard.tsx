import type {ReplyEntry, Ticket} from '@servitakt/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Reply from 'lucide-react-native/icons/reply';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {Notice} from '@app/components/notice';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {AttachmentList} from '@app/features/attachments';
import {useIsPendingSync} from '@app/sync';
import {useMessageCommands} from '../../hooks/useMessageCommands';
import {EntryHeader} from './EntryHeader';
import {useStyles} from './styles';

const APPEARANCE = {
  sending: {tone: 'neutral', icon: Clock},
  sent: {tone: 'success', icon: Check},
  failed: {tone: 'danger', icon: TriangleAlert},
} as const;

interface Props {
  ticket: Ticket;
  entry: ReplyEntry;
  time: string;
}

export function ReplyCard({ticket, entry, time}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {retryReply} = useMessageCommands(ticket);
  const isPending = useIsPendingSync(entry.id);
  const {deliveryStatus, deliveryError, refusedRecipients} = entry;
  const isFailed = deliveryStatus === 'failed';
  return (
    <Card style={[styles.card, styles.reply]}>
      <EntryHeader
        icon={Reply}
        tone="info"
        label={[t('tickets.modes.reply'), entry.authorName]
          .filter(Boolean)
          .join(' · ')}
        time={time}
      />
      {entry.body !== '' && <Text selectable>{entry.body}</Text>}
      <AttachmentList attachments={entry.attachments} />
      <Row>
        <Text
          variant="caption"
          color="secondaryText"
          style={styles.headerLabel}>
          {t('tickets.to', {addresses: [entry.to, ...entry.cc].join(', ')})}
        </Text>
        {isPending ? (
          <Chip label={t('sync.pending')} tone="warning" icon={CloudUpload} />
        ) : (
          <Chip
            label={t(`tickets.deliveryStatuses.${deliveryStatus}`)}
            {...APPEARANCE[deliveryStatus]}
          />
        )}
      </Row>
      {refusedRecipients.length > 0 && (
        <Notice
          tone="warning"
          message={t('tickets.refusedRecipients', {
            addresses: refusedRecipients.join(', '),
          })}
        />
      )}
      {deliveryError && (
        <Notice
          tone={isFailed ? 'danger' : 'warning'}
          message={
            isFailed
              ? t(`mail.errors.${deliveryError}`)
              : t('tickets.willRetry', {
                  cause: t(`mail.errors.${deliveryError}`),
                })
          }
        />
      )}
      {isFailed && (
        <Button
          label={t('tickets.sendAgain')}
          variant="secondary"
          onPress={() => void retryReply(entry)}
        />
      )}
    </Card>
  );
}
