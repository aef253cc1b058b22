import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {getRecordPath, NO_DEPARTMENT, roleSchema} from '@servitakt/domain';
import {buildMember} from './actors';
import {setUpRules} from './environment';

const {server, connectActor} = setUpRules('privileges');

const salesScope = {
  departmentId: 'sales',
  visibleDepartmentIds: ['sales', NO_DEPARTMENT],
};

describe.each(roleSchema.options)('a user with the role %s', role => {
  const actor = buildMember(role);
  const {tenantId, user} = actor;
  const userPath = getRecordPath(tenantId, 'users', user.id);

  test('reads the own user document', async () => {
    const client = await connectActor(actor);

    await assertSucceeds(client.doc(userPath).get());
  });

  test('cannot set the own role', async () => {
    const client = await connectActor(actor);
    const otherRole = role === 'reseller' ? 'admin' : 'reseller';

    await assertFails(client.doc(userPath).update({role: otherRole}));
  });

  test('cannot set the plan or extend the trial', async () => {
    const client = await connectActor(actor);
    const path = getRecordPath(tenantId, 'tenants', tenantId);
    await server.doc(path).set({plan: 'trial', trialEndsAt: new Date(0)});

    await assertFails(client.doc(path).update({plan: 'premium'}));
    await assertFails(client.doc(path).update({trialEndsAt: new Date()}));
  });

  test('cannot edit or delete an own audit entry', async () => {
    const client = await connectActor(actor);
    const path = getRecordPath(tenantId, 'auditEntries', 'entry');
    await server.doc(path).set({userId: user.id, action: 'delete'});

    await assertFails(client.doc(path).update({action: 'update'}));
    await assertFails(client.doc(path).delete());
  });
});

test('a demoted admin loses the audit log while the token still says admin', async () => {
  const admin = buildMember('admin');
  const client = await connectActor({
    ...admin,
    user: {...admin.user, role: 'technician'},
  });

  await assertFails(
    client.collection(`tenants/${admin.tenantId}/auditEntries`).get(),
  );
});

test('a reseller cannot read the records of a child tenant', async () => {
  const reseller = buildMember('reseller');
  const client = await connectActor(reseller);
  await server.doc('tenants/child').set({parentTenantId: reseller.tenantId});

  await assertFails(client.collection('tenants/child/tickets').get());
});

test('an admin cannot query tickets across tenants', async () => {
  const client = await connectActor(buildMember('admin'));

  await assertFails(client.collectionGroup('tickets').get());
});

describe('a department user', () => {
  const actor = buildMember('technician', salesScope);
  const ticketsPath = `tenants/${actor.tenantId}/tickets`;

  test('cannot widen the own department scope', async () => {
    const client = await connectActor(actor);
    const path = getRecordPath(actor.tenantId, 'users', actor.user.id);

    await assertFails(client.doc(path).update({visibleDepartmentIds: null}));
  });

  test('cannot add another department to the scope filter', async () => {
    const client = await connectActor(actor);

    await assertFails(
      client
        .collection(ticketsPath)
        .where('departmentId', 'in', ['sales', 'support'])
        .get(),
    );
  });

  test('reads a ticket without a department', async () => {
    const client = await connectActor(actor);
    await server
      .doc(`${ticketsPath}/ticket`)
      .set({departmentId: NO_DEPARTMENT});

    await assertSucceeds(client.doc(`${ticketsPath}/ticket`).get());
  });

  test('can listen to a ticket that does not exist yet', async () => {
    const client = await connectActor(actor);

    await assertSucceeds(client.doc(`${ticketsPath}/queued`).get());
  });
});
