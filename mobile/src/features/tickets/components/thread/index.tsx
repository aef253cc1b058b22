import type {Ticket, TicketEntry} from '@servitakt/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@app/components/card';
import {EmptyState} from '@app/components/empty-state';
import {LoadState} from '@app/components/load-state';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Text} from '@app/components/text';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useRecords} from '@app/sync';
import {buildThreadQuery} from '../../queries';
import {HistoryLine} from './HistoryLine';
import {MailCard} from './MailCard';
import {NoteCard} from './NoteCard';
import {PortalCard} from './PortalCard';
import {ReplyCard} from './ReplyCard';
import {useStyles} from './styles';

/** The description, then mail, replies, notes and history, oldest first. */
export function Thread({ticket}: {ticket: Ticket}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatTimestamp} = useFormat();
  const now = useNow();
  const entries = useRecords(buildThreadQuery(ticket.id));

  function renderEntry(entry: TicketEntry): ReactElement {
    const time = formatTimestamp(
      entry.kind === 'mail' ? entry.receivedAt : entry.createdAt,
      now,
    );
    switch (entry.kind) {
      case 'mail':
        return <MailCard key={entry.id} entry={entry} time={time} />;
      case 'reply':
        return (
          <ReplyCard key={entry.id} ticket={ticket} entry={entry} time={time} />
        );
      case 'portal':
        return <PortalCard key={entry.id} entry={entry} time={time} />;
      case 'note':
        return <NoteCard key={entry.id} entry={entry} time={time} />;
      case 'history':
        return <HistoryLine key={entry.id} entry={entry} time={time} />;
    }
  }

  return (
    <View style={styles.thread}>
      {ticket.description !== '' && (
        <Card style={styles.card}>
          <Text variant="caption" color="secondaryText">
            {t('records.fields.description')}
          </Text>
          <Text selectable>{ticket.description}</Text>
        </Card>
      )}
      <LoadMoreButton list={entries} label={t('tickets.showEarlier')} />
      {[...entries.rows].reverse().map(renderEntry)}
      {entries.rows.length === 0 && (
        <LoadState
          isCompact
          // A ticket that the server has not received yet has no thread to load.
          state={
            ticket.number === null ? {...entries, status: 'ready'} : entries
          }
          empty={
            <EmptyState
              isCompact
              icon={MessagesSquare}
              title={t('tickets.emptyThreadTitle')}
              hint={t('tickets.emptyThreadHint')}
            />
          }
        />
      )}
    </View>
  );
}
