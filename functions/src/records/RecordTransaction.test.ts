import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  buildTicketPayload,
  createTicket,
} from '@servitakt/dev/testing/ticketFactories';
import {createDepartment} from '@servitakt/dev/testing/userFactories';
import {buildFieldUpdate, getRecordPath} from '@servitakt/domain';
import {Timestamp} from 'firebase-admin/firestore';
import type {RecordTransaction} from './RecordTransaction';

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});

/** Returns the audit entries that `runChanges` adds. */
async function captureAuditEntries(runChanges: () => Promise<unknown>) {
  const earlierEntries = await tenant.listRecords('auditEntries');
  await runChanges();
  const entries = await tenant.listRecords('auditEntries');
  return entries.filter(
    ({id}) => !earlierEntries.some(entry => entry.id === id),
  );
}

async function renameDepartment(
  records: RecordTransaction,
  id: string,
  name: string,
) {
  records.update('departments', await records.get('departments', id), {name});
}

test('a command writes one audit entry per changed record', async () => {
  const entries = await captureAuditEntries(() => createTicket(tenant));

  expect(entries.map(({entity}) => entity).sort()).toEqual([
    'ticketEntries',
    'tickets',
  ]);
});

test('a creation is audited with its author, time and values', async () => {
  const ticket = await createTicket(tenant, {title: 'VPN is down'});

  expect(await tenant.listRecords('auditEntries')).toContainEqual(
    expect.objectContaining({
      userId: tenant.admin.id,
      userName: tenant.admin.name,
      cause: 'createTicket',
      action: 'create',
      entityId: ticket.id,
      entityLabel: 'VPN is down',
      at: ticket.createdAt,
      before: null,
      after: expect.objectContaining({title: 'VPN is down', number: 1}),
    }),
  );
});

test('an update is audited with the changed fields before and after', async () => {
  const ticket = await createTicket(tenant);

  const entries = await captureAuditEntries(() =>
    tenant.runCommand(
      'updateTicket',
      buildFieldUpdate(ticket, {priority: 'high' as const}),
    ),
  );

  expect(entries).toContainEqual(
    expect.objectContaining({
      entityId: ticket.id,
      action: 'update',
      before: {priority: 'normal'},
      after: {priority: 'high'},
    }),
  );
});

test('a deletion is audited with the last values', async () => {
  const {id} = await createDepartment(tenant, 'Support');

  const entries = await captureAuditEntries(() =>
    tenant.changeRecords(async records =>
      records.delete('departments', await records.get('departments', id)),
    ),
  );

  expect(entries).toMatchObject([
    {action: 'delete', userId: null, before: {name: 'Support'}, after: null},
  ]);
  expect(await tenant.listRecords('departments')).toEqual([]);
});

test('several updates of one record form one audit entry', async () => {
  const {id} = await createDepartment(tenant, 'Support');

  const entries = await captureAuditEntries(() =>
    tenant.changeRecords(async records => {
      await renameDepartment(records, id, 'Helpdesk');
      await renameDepartment(records, id, 'Service');
    }),
  );

  expect(entries).toMatchObject([
    {before: {name: 'Support'}, after: {name: 'Service'}},
  ]);
});

test('an update without a changed value writes nothing', async () => {
  const department = await createDepartment(tenant, 'Support');

  const entries = await captureAuditEntries(() =>
    tenant.changeRecords(records =>
      renameDepartment(records, department.id, 'Support'),
    ),
  );

  expect(entries).toEqual([]);
  expect(await tenant.listRecords('departments')).toEqual([department]);
});

test('a rejected command writes no audit entry', async () => {
  const {id} = await createTicket(tenant);

  const entries = await captureAuditEntries(() =>
    tenant.tryCommand('createTicket', buildTicketPayload({id})),
  );

  expect(entries).toEqual([]);
});

test('an update does not restore a record deleted in the same transaction', async () => {
  const {id} = await createDepartment(tenant, 'Support');

  const transaction = tenant.changeRecords(async records => {
    const department = await records.get('departments', id);
    records.delete('departments', department);
    records.update('departments', department, {name: 'Service'});
  });

  await expect(transaction).rejects.toMatchObject({
    failure: {kind: 'notFound'},
  });
});

test('a record that violates its schema is not written', async () => {
  await expect(createDepartment(tenant, '')).rejects.toThrow('name');
  expect(await tenant.listRecords('departments')).toEqual([]);
});

test('instants are stored as timestamps', async () => {
  const {id, createdAt} = await createDepartment(tenant, 'Support');

  const snapshot = await tenant.dependencies.firestore
    .doc(getRecordPath(tenant.id, 'departments', id))
    .get();

  expect(snapshot.get('createdAt')).toEqual(Timestamp.fromMillis(createdAt));
});
