import {randomUUID} from 'node:crypto';
import {
  buildFieldUpdate,
  MINUTE_MS,
  type Ticket,
  type User,
} from '@servitakt/domain';
import {createCallback, requestCallback} from '../testing/callbackFactories';
import {createContact} from '../testing/customerFactories';
import {addPortalUser, createPortalTicket} from '../testing/portalFactories';
import {buildReplyPayload} from '../testing/replyFactories';
import {moveTicket} from '../testing/ticketFactories';
import type {DemoLogin} from './logins';
import {createAuthUser} from './organisation';
import type {TicketSeedContext} from './tickets';

async function answerTicket(
  {tenant, staff, clock}: TicketSeedContext,
  ticket: Ticket,
  body: string,
): Promise<Ticket> {
  const technician = staff.secondTechnician;
  clock.advanceMinutes(5);
  await tenant.runCommand(
    'updateTicket',
    buildFieldUpdate(ticket, {assigneeId: technician.id}),
    staff.dispatcher,
  );
  await tenant.runCommand(
    'sendTicketReply',
    buildReplyPayload(ticket.id, {to: ticket.requesterEmail ?? '', body}),
    technician,
  );
  return moveTicket(tenant, ticket, ['inProgress'], technician);
}

async function seedPortalTickets(
  context: TicketSeedContext,
  user: User,
): Promise<void> {
  const {tenant, staff} = context;
  const solved = await answerTicket(
    context,
    await createPortalTicket(tenant, user, {
      title: 'Freigabe für das Fristenpostfach',
      body: 'Bitte geben Sie mir Zugriff auf das Postfach „Fristen“.',
    }),
    'Der Zugriff ist eingerichtet. Bitte starten Sie Outlook einmal neu.',
  );
  await moveTicket(tenant, solved, ['closed'], staff.secondTechnician);
  await tenant.runCommand(
    'rateTicket',
    {id: solved.id, starCount: 5, comment: 'Das ging schnell, vielen Dank!'},
    user,
  );

  const open = await answerTicket(
    context,
    await createPortalTicket(tenant, user, {
      title: 'Zweiter Bildschirm bleibt schwarz',
      body: 'Seit heute früh zeigt der rechte Bildschirm kein Bild mehr. Die Lampe am Gerät leuchtet orange.',
    }),
    'Guten Tag Frau Sander, bitte trennen Sie die Dockingstation kurz vom Strom. Kommt das Bild danach wieder?',
  );
  await tenant.runCommand(
    'addPortalMessage',
    {
      id: randomUUID(),
      ticketId: open.id,
      body: 'Leider nein, er bleibt schwarz.',
    },
    user,
  );
}

async function seedCallbacks({
  tenant,
  staff,
  clock,
  contacts,
}: TicketSeedContext): Promise<void> {
  const callbacks = [
    {
      name: 'Uwe Brandt',
      note: 'Fragt nach dem Termin für das WLAN in der Werkstatt.',
      dueMinutes: -10,
    },
    {
      name: 'Dr. Leyla Aydin',
      note: 'Erst nach der Sprechstunde erreichbar.',
      dueMinutes: 240,
    },
  ] as const;
  for (const {name, note, dueMinutes} of callbacks) {
    const {id: contactId, customerId, phone} = contacts[name];
    await createCallback(
      tenant,
      {
        name,
        note,
        contactId,
        customerId,
        phone: phone ?? '',
        dueAt: clock.seededAt + dueMinutes * MINUTE_MS,
      },
      staff.dispatcher,
    );
  }
}

/** Continues from the clock's time, so that the ticket numbers follow the order of creation. */
export async function seedPortal(
  context: TicketSeedContext,
  login: DemoLogin,
): Promise<void> {
  const {tenant, customers} = context;
  const contact = await createContact(tenant, customers['Kanzlei Berger'].id, {
    name: login.name,
    email: login.email,
    jobTitle: 'Büroleitung',
    phone: '040 66969 102',
  });
  const user = await addPortalUser(
    tenant,
    contact.id,
    await createAuthUser(login),
  );
  await seedPortalTickets(context, user);
  await seedCallbacks(context);
  await requestCallback(tenant, user, 'Arbeitsplatz für eine neue Kollegin');
}
