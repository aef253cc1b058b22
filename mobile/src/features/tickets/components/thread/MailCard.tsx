import type {MailEntry} from '@servitakt/domain';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {Notice} from '@app/components/notice';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {AttachmentList} from '@app/features/attachments';
import {useToggle} from '@app/hooks/useToggle';
import {EntryHeader} from './EntryHeader';
import {MailDetailsSheet} from './MailDetailsSheet';
import {useStyles} from './styles';

const LINK_HIT_SLOP = 13;

export function MailCard({
  entry,
  time,
}: {
  entry: MailEntry;
  time: string;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const quote = useToggle();
  const details = useToggle();
  const sender = entry.authorName ?? entry.from;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('tickets.showMailDetails', {sender, time})}
        hitSlop={LINK_HIT_SLOP}
        onPress={details.open}>
        <EntryHeader
          icon={Mail}
          label={`${sender} · ${t('common.email')}`}
          time={time}
          hasDetails
        />
      </Touchable>
      {entry.unverifiedSender && (
        <Notice
          tone="warning"
          message={t('tickets.unverifiedSender', {email: entry.from})}
        />
      )}
      <Text selectable>{entry.body || entry.subject}</Text>
      {entry.quotedBody !== '' && (
        <Touchable
          hitSlop={LINK_HIT_SLOP}
          onPress={quote.isOpen ? quote.close : quote.open}>
          <Text variant="label" color="accentText">
            {t(quote.isOpen ? 'tickets.hideQuote' : 'tickets.showQuote')}
          </Text>
        </Touchable>
      )}
      {quote.isOpen && (
        <Text variant="caption" color="secondaryText" selectable>
          {entry.quotedBody}
        </Text>
      )}
      <AttachmentList attachments={entry.attachments} />
      {details.isOpen && (
        <MailDetailsSheet entry={entry} onClose={details.close} />
      )}
    </Card>
  );
}
