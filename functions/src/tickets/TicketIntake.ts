import {
  buildQuery,
  buildTicket,
  getEntitlement,
  getInitialStatus,
  isModuleInPlan,
  workflowQueries,
  type Tenant,
  type Ticket,
  type TicketContent,
  type TicketReferences,
  type WorkflowStatus,
} from '@servitakt/domain';
import {dispatchTickets} from '../dispatch/dispatchTickets';
import {recordTicketCreation} from '../history/recordCustomerEvent';
import {notifyOfAssignment} from '../notifications/ticketNotifications';
import type {RecordTransaction} from '../records/RecordTransaction';
import {recordHistory} from './recordHistory';

interface NewTicket
  extends TicketContent, Pick<Ticket, 'id' | 'source' | 'requesterEmail'> {
  /** Asks for dispatch. Mail and portal tickets follow the tenant's setting instead. */
  isAutoAssigned?: boolean;
}

/** A promise lets the caller's reads share a round trip with those of the intake. */
type References = TicketReferences | Promise<TicketReferences>;

function needsDispatch(
  {source, isAutoAssigned = false}: NewTicket,
  tenant: Tenant,
  now: number,
): boolean {
  if (!isModuleInPlan(getEntitlement(tenant, now).plan, 'dispatch'))
    return false;
  return source === 'mail' || source === 'portal'
    ? tenant.dispatchesIncomingTickets
    : isAutoAssigned;
}

/**
 * The only creator of tickets: number, status, SLA, history, dispatch and
 * notifications. For a batch, call `addTicket` for each and `dispatchTickets` once.
 */
export class TicketIntake {
  private statuses: Promise<WorkflowStatus[]> | undefined;
  private readonly waitingTicketIds: string[] = [];

  constructor(private readonly records: RecordTransaction) {}

  async addTicket(
    fields: NewTicket,
    references: References,
  ): Promise<Ticket & {number: number}> {
    const {records} = this;
    const {now} = records;
    this.statuses ??= records.listAll(buildQuery(workflowQueries.statuses));
    const [resolvedReferences, statuses, number, tenant] = await Promise.all([
      references,
      this.statuses,
      records.allocateNumber('tickets'),
      records.get('tenants', records.tenantId),
    ]);
    const ticket = records.create(
      'tickets',
      buildTicket(
        {...fields, number},
        resolvedReferences,
        getInitialStatus(statuses),
        {tenant, now},
      ),
    );
    // The thread of a mail ticket starts with the mail.
    if (ticket.source !== 'mail')
      recordHistory(records, ticket, [{type: 'created'}]);
    recordTicketCreation(records, ticket);
    await notifyOfAssignment(records, ticket);
    if (ticket.assigneeId === null && needsDispatch(fields, tenant, now))
      this.waitingTicketIds.push(ticket.id);
    return {...ticket, number};
  }

  /** Reads nothing if no added ticket needs dispatch. */
  dispatchTickets(): Promise<void> {
    return dispatchTickets(this.records, this.waitingTicketIds.splice(0));
  }
}

/** Creates one ticket and returns it after dispatch. */
export async function openTicket(
  records: RecordTransaction,
  fields: NewTicket,
  references: References,
): Promise<Ticket> {
  const intake = new TicketIntake(records);
  const {id} = await intake.addTicket(fields, references);
  await intake.dispatchTickets();
  return records.get('tickets', id);
}
