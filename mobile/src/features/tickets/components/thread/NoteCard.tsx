import type {NoteEntry} from '@servitakt/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@app/components/card';
import {Text} from '@app/components/text';
import {AttachmentList} from '@app/features/attachments';
import {useIsPendingSync} from '@app/sync';
import {EntryHeader} from './EntryHeader';
import {useStyles} from './styles';

export function NoteCard({
  entry,
  time,
}: {
  entry: NoteEntry;
  time: string;
}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isPending = useIsPendingSync(entry.id);
  return (
    <Card style={[styles.card, styles.note]}>
      <EntryHeader
        icon={Lock}
        tone="warning"
        label={[t('tickets.internalNote'), entry.authorName]
          .filter(Boolean)
          .join(' · ')}
        time={isPending ? t('sync.pending') : time}
      />
      {entry.body !== '' && <Text selectable>{entry.body}</Text>}
      <AttachmentList attachments={entry.attachments} />
    </Card>
  );
}
