import Pencil from 'lucide-react-native/icons/pencil';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {IconButton} from '@app/components/icon-button';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {SegmentedControl} from '@app/components/segmented-control';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {Composer} from '../components/composer';
import {Thread} from '../components/thread';
import {TicketFacts} from '../components/ticket-facts';
import {TicketSummary} from '../components/ticket-summary';
import {formatTicketNumber} from '../describeTicket';

const TABS = ['thread', 'details'] as const;

/** Leaves time for the new entry to be laid out. */
const SCROLL_DELAY_MS = 100;

export function TicketDetailScreen({
  navigation,
  route,
}: ScreenProps<'TicketDetail'>): ReactElement {
  const {t} = useTranslation();
  const {ticketId} = route.params;
  const state = useRecord('tickets', ticketId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('thread');
  const scrollViewRef = useRef<ScrollView>(null);
  const ticket = state.record;
  if (!ticket)
    return <MissingRecordScreen title={t('tickets.ticket')} state={state} />;

  function showLatestEntry(): void {
    setTab('thread');
    setTimeout(() => scrollViewRef.current?.scrollToEnd(), SCROLL_DELAY_MS);
  }

  return (
    <Screen
      title={formatTicketNumber(t, ticket)}
      actions={
        <IconButton
          icon={Pencil}
          label={t('tickets.edit')}
          onPress={() => navigation.navigate('TicketEdit', {ticketId})}
        />
      }>
      <ScrollBody ref={scrollViewRef}>
        <TicketSummary ticket={ticket} />
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`tickets.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'thread' ? (
          <Thread ticket={ticket} />
        ) : (
          <TicketFacts ticket={ticket} />
        )}
      </ScrollBody>
      <Composer ticket={ticket} onSent={showLatestEntry} />
    </Screen>
  );
}
