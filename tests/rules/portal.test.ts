import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  getCollectionPath,
  getRecordPath,
  type CollectionName,
  type User,
} from '@servitakt/domain';
import {buildMember, CUSTOMER_ID, DEPARTMENT_ID} from './actors';
import {setUpRules} from './environment';

const {server, connectActor} = setUpRules('portal');

interface Scenario {
  user?: Partial<User>;
  /** The customer of the portal ticket. Null if the ticket has no projection. */
  ticketCustomerId?: string | null;
  isPublic?: boolean;
}

/** Stores a thread of `CUSTOMER_ID` with one file, and connects a portal user. */
async function connectPortal({
  user,
  ticketCustomerId = CUSTOMER_ID,
  isPublic = true,
}: Scenario = {}) {
  const actor = buildMember('portal', user);
  const {tenantId} = actor;
  const scope = {customerId: CUSTOMER_ID, ticketId: 'ticket'};
  const storeDocument = (
    collection: CollectionName,
    id: string,
    fields: object,
  ) => server.doc(getRecordPath(tenantId, collection, id)).set(fields);
  const [client] = await Promise.all([
    connectActor(actor),
    ticketCustomerId &&
      storeDocument('portalTickets', 'ticket', {customerId: ticketCustomerId}),
    storeDocument('portalMessages', 'message', scope),
    storeDocument('ticketEntries', 'message', {...scope, isPublic}),
    storeDocument('attachments', 'file', {
      ...scope,
      departmentId: DEPARTMENT_ID,
      isPublic,
    }),
    storeDocument('attachmentChunks', 'file_0', {attachmentId: 'file'}),
  ]);
  const getDocument = (collection: CollectionName, id: string) =>
    client.doc(getRecordPath(tenantId, collection, id));
  const messages = client
    .collection(getCollectionPath(tenantId, 'portalMessages'))
    .where('customerId', '==', actor.user.customerId);
  return {
    getDocument,
    messages,
    thread: messages.where('ticketId', '==', 'ticket'),
  };
}

test("a portal user lists the messages of their customer's ticket", async () => {
  const {thread} = await connectPortal();

  expect((await thread.get()).docs.map(({id}) => id)).toEqual(['message']);
});

test('a portal user reads a chunk of a public file', async () => {
  const {getDocument} = await connectPortal();

  await assertSucceeds(getDocument('attachmentChunks', 'file_0').get());
});

test('a portal user waits for a ticket that does not exist yet', async () => {
  const {getDocument} = await connectPortal();

  await assertSucceeds(getDocument('portalTickets', 'queued').get());
});

test('a portal user cannot read a chunk of an internal file', async () => {
  const {getDocument} = await connectPortal({isPublic: false});

  await assertFails(getDocument('attachmentChunks', 'file_0').get());
});

test("a portal user cannot read the staff's copy of a public message", async () => {
  const {getDocument} = await connectPortal();

  await assertFails(getDocument('ticketEntries', 'message').get());
});

test('a portal user cannot list messages across tickets', async () => {
  await assertFails((await connectPortal()).messages.get());
});

test('a portal user cannot change a message', async () => {
  const {getDocument} = await connectPortal();

  await assertFails(
    getDocument('portalMessages', 'message').update({body: 'Solved'}),
  );
});

describe.each<[string, Scenario]>([
  ['the user belongs to another customer', {user: {customerId: 'other'}}],
  ['the access is revoked', {user: {active: false}}],
  ['the ticket has moved to another customer', {ticketCustomerId: 'other'}],
  ['the ticket has left the portal', {ticketCustomerId: null}],
])('if %s', (_, scenario) => {
  test('the thread is unreadable', async () => {
    await assertFails((await connectPortal(scenario)).thread.get());
  });

  test.each([
    ['portalMessages', 'message'],
    ['attachmentChunks', 'file_0'],
  ] as const)('%s/%s is unreadable', async (collection, id) => {
    const {getDocument} = await connectPortal(scenario);

    await assertFails(getDocument(collection, id).get());
  });
});
