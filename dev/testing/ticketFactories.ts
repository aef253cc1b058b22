import {randomUUID} from 'node:crypto';
import {
  buildFieldUpdate,
  DEFAULT_ESTIMATED_MINUTES,
  type PayloadOf,
  type Ticket,
  type User,
} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

type TicketPayload = PayloadOf<'createTicket'>;

export function buildTicketPayload(
  fields: Partial<TicketPayload> = {},
): TicketPayload {
  return {
    id: randomUUID(),
    title: 'Printer does not print',
    description: '',
    customerId: null,
    contactId: null,
    categoryId: null,
    priority: 'normal',
    assigneeId: null,
    estimatedMinutes: DEFAULT_ESTIMATED_MINUTES,
    ...fields,
  };
}

export async function createTicket(
  tenant: TestTenant,
  fields: Partial<TicketPayload> = {},
  caller?: User,
): Promise<Ticket> {
  const payload = buildTicketPayload(fields);
  await tenant.runCommand('createTicket', payload, caller);
  return tenant.getRecord('tickets', payload.id);
}

/** Changes the status to each of `statusIds` in turn. */
export async function moveTicket(
  tenant: TestTenant,
  ticket: Ticket,
  statusIds: string[],
  caller?: User,
): Promise<Ticket> {
  let current = ticket;
  for (const statusId of statusIds) {
    await tenant.runCommand(
      'changeTicketStatus',
      buildFieldUpdate(current, {statusId}),
      caller,
    );
    current = await tenant.getRecord('tickets', ticket.id);
  }
  return current;
}
