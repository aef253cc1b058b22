import type {MailEntry} from '@servitakt/domain';
import Mail from 'lucide-react-native/icons/mail';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {Notice} from '@app/components/notice';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useToggle} from '@app/hooks/useToggle';
import {EntryHeader} from './EntryHeader';
import {useStyles} from './styles';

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
  return (
    <Card style={styles.card}>
      <EntryHeader
        icon={Mail}
        label={`${entry.authorName ?? entry.from} · ${t('common.email')}`}
        time={time}
      />
      {entry.unverifiedSender && (
        <Notice
          tone="warning"
          message={t('tickets.unverifiedSender', {email: entry.from})}
        />
      )}
      <Text selectable>{entry.body || entry.subject}</Text>
      {entry.quotedBody !== '' && (
        <Touchable
          hitSlop={13}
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
      {entry.attachmentNames.length > 0 && (
        <Row isWrapping>
          {entry.attachmentNames.map((name, index) => (
            <Chip key={index} label={name} icon={Paperclip} />
          ))}
        </Row>
      )}
    </Card>
  );
}
