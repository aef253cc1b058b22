import {addDays, buildFieldUpdate, getCalendarDay} from '@servitakt/domain';
import {
  createChecklistItem,
  createRecurringTicket,
  createTask,
} from '../testing/taskFactories';
import type {TestTenant} from '../testing/TestTenant';
import type {DemoStaff} from './organisation';

const CHECKLIST = [
  'Konfiguration sichern',
  'Neues Zertifikat einspielen',
  'Tunnel aus der Filiale testen',
];

async function seedTasks(tenant: TestTenant, ticketId: string): Promise<void> {
  const logTask = await createTask(tenant, ticketId, 'Firewall-Log auswerten');
  await tenant.runCommand(
    'updateTask',
    buildFieldUpdate(logTask, {done: true}),
  );
  const {id} = await createTask(tenant, ticketId, 'Zertifikat erneuern');
  for (const [index, text] of CHECKLIST.entries()) {
    const item = await createChecklistItem(tenant, id, text);
    await tenant.runCommand(
      'updateChecklistItem',
      buildFieldUpdate(item, {done: index === 0}),
    );
  }
  await createTask(tenant, ticketId, 'Filialleitung informieren');
}

export async function seedTriage(
  tenant: TestTenant,
  staff: DemoStaff,
): Promise<void> {
  const today = getCalendarDay(Date.now());
  const tickets = await tenant.listRecords('tickets');
  const outage = tickets.find(({title}) => title.startsWith('VPN-Tunnel'));
  const renewal = tickets.find(({title}) => title.startsWith('Microsoft-365'));
  if (!outage || !renewal)
    throw new Error('seedTriage needs the tickets of seedTickets');

  await seedTasks(tenant, outage.id);
  await tenant.runCommand(
    'setTicketFollowUp',
    buildFieldUpdate(renewal, {followUpDay: addDays(today, 3)}),
    staff.dispatcher,
  );
  await createRecurringTicket(tenant, {
    title: 'Datensicherung prüfen',
    customerId: outage.customerId,
    assigneeId: outage.assigneeId,
    startDay: addDays(today, 7),
    checklist: ['Protokolle lesen', 'Eine Datei testweise zurückspielen'],
  });
  await createRecurringTicket(tenant, {
    title: 'Serverwartung',
    customerId: renewal.customerId,
    interval: 'quarterly',
    startDay: addDays(today, 21),
    checklist: ['Updates einspielen', 'USV testen', 'Speicherplatz prüfen'],
  });
}
