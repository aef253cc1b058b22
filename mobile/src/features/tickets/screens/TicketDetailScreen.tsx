import {isInWorkflow} from '@servitakt/domain';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {MissingRecordScreen} from '@app/components/load-state/MissingRecordScreen';
import {Screen, ScrollBody} from '@app/components/screen';
import {SegmentedControl} from '@app/components/segmented-control';
import {TaskComposer, TaskList, useTaskTabLabel} from '@app/features/tasks';
import {TicketMenu, TriageStatus} from '@app/features/triage';
import {RatingCard} from '@app/components/star-rating';
import type {ScreenProps} from '@app/navigation/routes';
import {useRecord} from '@app/sync';
import {Composer} from '../components/composer';
import {Thread} from '../components/thread';
import {TicketFacts} from '../components/ticket-facts';
import {TicketSummary} from '../components/ticket-summary';
import {UnknownSender} from '../components/unknown-sender';
import {formatTicketNumber} from '../describeTicket';

const TABS = ['thread', 'tasks', 'details'] as const;

/** Leaves time for the new entry to be laid out. */
const SCROLL_DELAY_MS = 100;

export function TicketDetailScreen({
  route,
}: ScreenProps<'TicketDetail'>): ReactElement {
  const {t} = useTranslation();
  const {ticketId} = route.params;
  const state = useRecord('tickets', ticketId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('thread');
  const scrollViewRef = useRef<ScrollView>(null);
  const taskTabLabel = useTaskTabLabel(ticketId);
  // Each use of the "Task" action remounts the field, which focuses it.
  const [taskFocusCount, setTaskFocusCount] = useState(0);
  const ticket = state.record;
  if (!ticket)
    return <MissingRecordScreen title={t('tickets.ticket')} state={state} />;

  function showLatestEntry(): void {
    setTab('thread');
    setTimeout(() => scrollViewRef.current?.scrollToEnd(), SCROLL_DELAY_MS);
  }

  function startTask(): void {
    setTab('tasks');
    setTaskFocusCount(taskFocusCount + 1);
  }

  function selectTab(nextTab: typeof tab): void {
    setTab(nextTab);
    setTaskFocusCount(0);
  }

  const isActive = isInWorkflow(ticket);
  return (
    <Screen
      title={formatTicketNumber(t, ticket)}
      actions={<TicketMenu ticket={ticket} />}>
      <ScrollBody ref={scrollViewRef}>
        <TicketSummary ticket={ticket} onAddTask={startTask} />
        <TriageStatus ticket={ticket} />
        {isActive && ticket.customerId === null && ticket.requesterEmail && (
          <UnknownSender ticket={ticket} email={ticket.requesterEmail} />
        )}
        {ticket.rating && <RatingCard rating={ticket.rating} />}
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label:
              value === 'tasks' ? taskTabLabel : t(`tickets.tabs.${value}`),
          }))}
          value={tab}
          onChange={selectTab}
        />
        {tab === 'thread' && <Thread ticket={ticket} />}
        {tab === 'tasks' && <TaskList ticket={ticket} />}
        {tab === 'details' && <TicketFacts ticket={ticket} />}
      </ScrollBody>
      {isActive &&
        (tab === 'tasks' ? (
          <TaskComposer
            key={taskFocusCount}
            ticket={ticket}
            autoFocus={taskFocusCount > 0}
          />
        ) : (
          <Composer ticket={ticket} onSent={showLatestEntry} />
        ))}
    </Screen>
  );
}
