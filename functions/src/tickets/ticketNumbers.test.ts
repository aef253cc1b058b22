import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {
  buildTicketPayload,
  createTicket,
} from '@servitakt/dev/testing/ticketFactories';

test('50 simultaneous creations get the numbers 1 to 50', async () => {
  const tenant = await TestTenant.create();

  const tickets = await Promise.all(
    Array.from({length: 50}, () => createTicket(tenant)),
  );

  const expectedNumbers = Array.from({length: 50}, (_, index) => index + 1);
  expect(new Set(tickets.map(({number}) => number))).toEqual(
    new Set(expectedNumbers),
  );
});

test('a rejected creation leaves no gap', async () => {
  const tenant = await TestTenant.create();
  await tenant.tryCommand(
    'createTicket',
    buildTicketPayload({customerId: 'missing'}),
  );

  const ticket = await createTicket(tenant);

  expect(ticket.number).toBe(1);
});
