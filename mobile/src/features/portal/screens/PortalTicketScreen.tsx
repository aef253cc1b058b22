import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {Conversation} from '../components/conversation';
import {RatingPrompt} from '../components/rating-prompt';
import {ReplyBar} from '../components/reply-bar';
import {TicketCard} from '../components/ticket-card';

/** Leaves time for the new message to be laid out. */
const SCROLL_DELAY_MS = 100;

export function PortalTicketScreen({
  route,
}: ScreenProps<'PortalTicket'>): ReactElement {
  const {t} = useTranslation();
  const {
    record: ticket,
    status,
    retry,
  } = useRecord('portalTickets', route.params.ticketId);
  const scrollViewRef = useRef<ScrollView>(null);
  const title = t('tickets.ticket');
  if (!ticket) {
    // Another customer's ticket looks like one that does not exist.
    const state = {
      status: status === 'forbidden' ? 'ready' : status,
      retry,
    } as const;
    return <MissingRecordScreen title={title} state={state} />;
  }

  function showLatestMessage(): void {
    setTimeout(() => scrollViewRef.current?.scrollToEnd(), SCROLL_DELAY_MS);
  }

  return (
    <Screen
      title={ticket.number === null ? title : `${title} #${ticket.number}`}>
      <ScrollBody ref={scrollViewRef}>
        <TicketCard isHeading ticket={ticket} />
        <RatingPrompt ticket={ticket} />
        <Conversation ticket={ticket} />
      </ScrollBody>
      <ReplyBar ticket={ticket} onSent={showLatestMessage} />
    </Screen>
  );
}
