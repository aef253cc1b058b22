import {getClockState, getCollectionPath, type Ticket} from '@servitakt/domain';
import {decodeRecord} from '@servitakt/functions/src/records/firestoreQuery';
import {createDevDependencies} from '../functions/createDevDependencies';
import {seedDemoCompany, type DemoCompany} from './seedDemoCompany';

let company: DemoCompany;
let tickets: Ticket[];

beforeAll(async () => {
  company = await seedDemoCompany(`-${Date.now()}`);
  const {docs} = await createDevDependencies()
    .firestore.collection(getCollectionPath(company.tenantId, 'tickets'))
    .orderBy('createdAt')
    .get();
  tickets = docs.map(snapshot => decodeRecord<'tickets'>(snapshot));
});

test('ticket numbers follow the order of creation', () => {
  expect(tickets.map(({number}) => number)).toEqual(
    Array.from({length: 22}, (_, index) => index + 1),
  );
});

test('ticket 12 is an open printer ticket', () => {
  expect(tickets[11]).toMatchObject({
    title: expect.stringContaining('Drucker'),
    isClosed: false,
  });
});

test('the first technician has six open tickets', () => {
  const openTickets = tickets.filter(
    ({assigneeName, isClosed}) =>
      !isClosed && assigneeName === company.logins.technician.name,
  );

  expect(openTickets).toHaveLength(6);
});

test('no ticket was changed in the future', () => {
  expect(Math.max(...tickets.map(({updatedAt}) => updatedAt))).toBeLessThan(
    Date.now(),
  );
});

test('the open tickets include some on time, at risk and paused', () => {
  const states = tickets.map(({sla}) =>
    getClockState(sla!, 'resolution', Date.now()),
  );

  expect(states).toEqual(
    expect.arrayContaining(['onTrack', 'atRisk', 'paused']),
  );
});

test('the newest ticket was dispatched by skill', () => {
  expect(tickets.at(-1)?.assigneeName).toBe(
    company.logins.secondTechnician.name,
  );
});
