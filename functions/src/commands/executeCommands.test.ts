import {randomUUID} from 'node:crypto';
import {buildCustomerPayload} from '@servitakt/dev/testing/customerFactories';
import {
  buildCommand,
  getSession,
  TestTenant,
} from '@servitakt/dev/testing/TestTenant';
import {buildTicketPayload} from '@servitakt/dev/testing/ticketFactories';
import {updateUser} from '@servitakt/dev/testing/userFactories';
import type {Command} from '@servitakt/domain';
import {GrpcStatus} from 'firebase-admin/firestore';
import {executeCommands} from './executeCommands';

jest.mock('firebase-functions/logger');

let tenant: TestTenant;

beforeEach(async () => {
  tenant = await TestTenant.create();
});
afterEach(() => jest.restoreAllMocks());

async function executeBatch(commands: Command[]) {
  const {results} = await executeCommands(
    tenant.dependencies,
    getSession(tenant.admin),
    {commands},
  );
  return results;
}

function buildTicketCommands(commandCount: number) {
  return Array.from({length: commandCount}, () =>
    buildCommand('createTicket', buildTicketPayload()),
  );
}

/** Runs `intercept` before the second of the following Firestore transactions. */
function interceptSecondTransaction(intercept: () => Promise<unknown>) {
  const {firestore} = tenant.dependencies;
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(async updateFunction => {
      await intercept();
      return runTransaction(updateFunction);
    });
}

function buildGrpcError(code: GrpcStatus) {
  return Object.assign(new Error(`gRPC status ${code}`), {code});
}

test('a command can refer to a record of an earlier command in the batch', async () => {
  const customer = buildCustomerPayload();
  const ticket = buildTicketPayload({customerId: customer.id});

  await executeBatch([
    buildCommand('createCustomer', customer),
    buildCommand('createTicket', ticket),
  ]);

  expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
    customerName: customer.name,
  });
});

test('a rejection affects only its command', async () => {
  const [first, last] = buildTicketCommands(2);
  const rejected = buildCommand('addTicketNote', {
    id: randomUUID(),
    ticketId: 'missing',
    body: 'Toner replaced',
  });

  const results = await executeBatch([first!, rejected, last!]);

  expect(results).toEqual([
    {commandId: first!.id, isAccepted: true, conflicts: []},
    {commandId: rejected.id, isAccepted: false, failure: {kind: 'notFound'}},
    {commandId: last!.id, isAccepted: true, conflicts: []},
  ]);
});

test('an unexpected error rejects only its command', async () => {
  interceptSecondTransaction(() => Promise.reject(new TypeError('Defect')));

  expect(await executeBatch(buildTicketCommands(3))).toMatchObject([
    {isAccepted: true},
    {failure: {kind: 'internal'}},
    {isAccepted: true},
  ]);
});

test('a transient failure ends the batch without a result for its command', async () => {
  interceptSecondTransaction(() =>
    Promise.reject(buildGrpcError(GrpcStatus.UNAVAILABLE)),
  );

  const results = await executeBatch(buildTicketCommands(3));

  expect(results).toMatchObject([{isAccepted: true}]);
  expect(await tenant.listRecords('tickets')).toHaveLength(1);
});

test('repeating a batch after a transient failure runs each command once', async () => {
  const commands = buildTicketCommands(3);
  interceptSecondTransaction(() =>
    Promise.reject(buildGrpcError(GrpcStatus.DEADLINE_EXCEEDED)),
  );
  await executeBatch(commands);

  await executeBatch(commands);

  const tickets = await tenant.listRecords('tickets');
  expect(tickets.map(({number}) => number)).toEqual([1, 2, 3]);
});

test('a session revoked during the batch still gets the earlier results', async () => {
  interceptSecondTransaction(() =>
    updateUser(tenant, tenant.admin.id, {sessionVersion: 2}),
  );

  const results = await executeBatch(buildTicketCommands(3));

  expect(results).toMatchObject([{isAccepted: true}]);
});
