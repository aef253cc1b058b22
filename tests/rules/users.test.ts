import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  buildPlanAdminsQuery,
  buildQuery,
  getCollectionPath,
  NO_DEPARTMENT,
  organisationQueries,
  scopeQuery,
} from '@servitakt/domain';
import {buildMember, CUSTOMER_ID} from './actors';
import {setUpRules} from './environment';

const {server, connectActor} = setUpRules('users');

const SALES_SCOPE = ['sales', NO_DEPARTMENT];

async function connectTechnician(visibleDepartmentIds: string[] | null) {
  const actor = buildMember('technician', {visibleDepartmentIds});
  const path = getCollectionPath(actor.tenantId, 'users');
  await server.doc(`${path}/portalUser`).set({customerId: CUSTOMER_ID});
  const client = await connectActor(actor);
  return {user: actor.user, users: client.collection(path)};
}

test('a department-scoped technician cannot get a portal user', async () => {
  const {users} = await connectTechnician(SALES_SCOPE);

  await assertFails(users.doc('portalUser').get());
});

test("a department-scoped technician cannot list a customer's portal users", async () => {
  const {users} = await connectTechnician(SALES_SCOPE);

  await assertFails(users.where('customerId', '==', CUSTOMER_ID).get());
});

test('a technician who sees every department gets a portal user', async () => {
  const {users} = await connectTechnician(null);

  await assertSucceeds(users.doc('portalUser').get());
});

test.each([
  [
    'staff',
    buildQuery(organisationQueries.users, {equals: {customerId: null}}),
  ],
  ['plan admins', buildPlanAdminsQuery()],
])(
  'a department-scoped technician lists the %s',
  async (_name, recordQuery) => {
    const {user, users} = await connectTechnician(SALES_SCOPE);
    let query = users.limit(recordQuery.pageSize);
    for (const {field, operator, value} of scopeQuery(recordQuery, user)
      .filters)
      query = query.where(field, operator, value);

    await assertSucceeds(query.get());
  },
);
