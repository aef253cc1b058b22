import {randomUUID} from 'node:crypto';
import {buildFieldUpdate, type Ticket} from '@servitakt/domain';
import type {MailFields} from '../mail/composeMail';
import type {ConnectedMailbox} from '../mail/connectMailbox';
import type {TestTenant} from '../testing/TestTenant';
import {createTicket, moveTicket} from '../testing/ticketFactories';
import type {DemoCustomers} from './customers';
import type {DemoClock} from './DemoClock';
import type {DemoStaff} from './organisation';
import {
  TICKET_SCENARIOS,
  type TicketScenario,
  type TicketStep,
} from './ticketScenarios';

const TRIAGE_DELAY_MINUTES = 6;
const STEP_DELAY_MINUTES = 38;

export interface TicketSeedContext extends DemoCustomers {
  tenant: TestTenant;
  clock: DemoClock;
  staff: DemoStaff;
  mailbox: ConnectedMailbox;
}

function getSender(
  {contacts}: TicketSeedContext,
  {requester}: TicketScenario,
): MailFields['from'] {
  return typeof requester === 'string'
    ? {name: requester, address: contacts[requester].email ?? ''}
    : requester;
}

async function openTicket(
  context: TicketSeedContext,
  scenario: TicketScenario,
): Promise<Ticket> {
  const {tenant, staff, mailbox, contacts} = context;
  const {source, requester, title, text, priority, attachmentName} = scenario;
  if (source === 'manual') {
    const contact = typeof requester === 'string' ? contacts[requester] : null;
    return createTicket(
      tenant,
      {
        title,
        description: text,
        priority,
        customerId: contact?.customerId ?? null,
        contactId: contact?.id ?? null,
      },
      staff.dispatcher,
    );
  }
  const result = await mailbox.receive({
    from: getSender(context, scenario),
    subject: title,
    text,
    attachments: attachmentName
      ? [{filename: attachmentName, content: text}]
      : [],
  });
  if (result.outcome !== 'created') {
    throw new Error(
      `Demo mail subject="${title}" had outcome=${result.outcome}, expected created`,
    );
  }
  return tenant.getRecord('tickets', result.ticketId);
}

async function runStep(
  context: TicketSeedContext,
  scenario: TicketScenario,
  ticket: Ticket,
  step: TicketStep,
): Promise<Ticket> {
  const {tenant, staff, mailbox} = context;
  const caller = staff[scenario.assignee ?? 'dispatcher'];
  if ('statusId' in step)
    return moveTicket(tenant, ticket, [step.statusId], caller);
  if ('note' in step) {
    await tenant.runCommand(
      'addTicketNote',
      {id: randomUUID(), ticketId: ticket.id, body: step.note},
      caller,
    );
  } else if ('answer' in step) {
    await tenant.runCommand(
      'sendTicketReply',
      {
        id: randomUUID(),
        ticketId: ticket.id,
        body: step.answer,
        to: ticket.requesterEmail ?? '',
        cc: [],
      },
      caller,
    );
  } else {
    await mailbox.receive({
      from: getSender(context, scenario),
      subject: `AW: [#${String(ticket.number)}] ${ticket.title}`,
      text: step.reply,
    });
  }
  return ticket;
}

export async function seedTickets(context: TicketSeedContext): Promise<void> {
  const {tenant, clock, staff} = context;
  await tenant.runCommand('setIncomingDispatch', {
    dispatchesIncomingTickets: false,
  });
  for (const scenario of TICKET_SCENARIOS) {
    const {createdAt, priority, assignee, steps = []} = scenario;
    clock.setTime(createdAt);
    if (scenario.startsDispatch)
      await tenant.runCommand('setIncomingDispatch', {
        dispatchesIncomingTickets: true,
      });
    let ticket = await openTicket(context, scenario);
    if (assignee) {
      clock.advanceMinutes(TRIAGE_DELAY_MINUTES);
      await tenant.runCommand(
        'updateTicket',
        buildFieldUpdate(ticket, {priority, assigneeId: staff[assignee].id}),
        staff.dispatcher,
      );
      await tenant.runCommand(
        'recordTicketResponse',
        {id: ticket.id},
        staff[assignee],
      );
    }
    for (const step of steps) {
      clock.advanceMinutes(STEP_DELAY_MINUTES);
      ticket = await runStep(context, scenario, ticket, step);
    }
  }
}
