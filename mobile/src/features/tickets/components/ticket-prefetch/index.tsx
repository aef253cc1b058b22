import type {Ticket} from '@servitakt/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {ALL_CUSTOMERS_QUERY, buildContactsQuery} from '@app/features/customers';
import {CANNED_REPLIES_QUERY, MAILBOXES_QUERY} from '@app/features/mail';
import {useActiveUsers} from '@app/features/organisation';
import {TaskPrefetch} from '@app/features/tasks';
import {useWorkflow} from '@app/features/workflow';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecord, useRecords} from '@app/sync';
import {
  buildAssignedTicketsQuery,
  buildThreadQuery,
  OPEN_TICKETS_QUERY,
} from '../../queries';

/** Bounds the listeners, at most three per ticket, below Firestore's advised 100 per client. */
const MAX_TICKET_COUNT = 20;

/** Tasks need up to two more listeners per ticket. */
const MAX_TICKET_COUNT_WITH_TASKS = 10;

/** The first screen's own data loads before the threads. */
const THREAD_DELAY_MS = 1000;

function DetailPrefetch({ticket: {id, customerId}}: {ticket: Ticket}): null {
  useRecords(buildThreadQuery(id));
  useRecord('customers', customerId);
  useRecords(customerId === null ? null : buildContactsQuery(customerId));
  return null;
}

/** Keeps the user's working set on the device, so that it opens offline without an earlier visit. */
export function TicketPrefetch(): ReactElement {
  useWorkflow();
  useActiveUsers();
  useRecords(OPEN_TICKETS_QUERY);
  useRecords(ALL_CUSTOMERS_QUERY);
  useRecords(MAILBOXES_QUERY);
  useRecords(CANNED_REPLIES_QUERY);
  const {rows} = useRecords(buildAssignedTicketsQuery(useCurrentUser().id));

  const [hasDelayPassed, setHasDelayPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayPassed(true), THREAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {hasDelayPassed &&
        rows
          .slice(0, MAX_TICKET_COUNT)
          .map(ticket => <DetailPrefetch key={ticket.id} ticket={ticket} />)}
      {hasDelayPassed &&
        rows
          .slice(0, MAX_TICKET_COUNT_WITH_TASKS)
          .map(({id}) => <TaskPrefetch key={id} ticketId={id} />)}
    </>
  );
}
