import type {PortalEntry} from '@servitakt/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {Text} from '@app/components/text';
import {AttachmentList} from '@app/features/attachments';
import {EntryHeader} from './EntryHeader';
import {useStyles} from './styles';

export function PortalCard({
  entry: {authorName, body, attachments},
  time,
}: {
  entry: PortalEntry;
  time: string;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <EntryHeader
        icon={Smartphone}
        label={`${t('common.roles.portal')} · ${authorName}`}
        time={time}
      />
      {body !== '' && <Text selectable>{body}</Text>}
      <AttachmentList attachments={attachments} />
    </Card>
  );
}
