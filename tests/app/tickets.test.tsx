import {createLogin} from '@servitakt/dev/testing/accounts';
import {fetchSignInCode} from '@servitakt/dev/testing/capturedMail';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {createTicket} from '@servitakt/dev/testing/ticketFactories';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp, storeSession} from './renderApp';

async function setUpTenant() {
  const tenant = await TestTenant.create();
  const ticket = await createTicket(tenant, {assigneeId: tenant.admin.id});
  await storeSession(tenant.admin);
  return {tenant, ticket};
}

test('password and mailed code open Home', async () => {
  const {email, password} = await createLogin(
    (await TestTenant.create()).admin,
  );
  renderApp();

  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByLabelText('Continue'));
  fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    await fetchSignInCode(email),
  );

  expect(await screen.findByText('Up next')).toBeOnTheScreen();
});

test('a status chosen in the sheet reaches the server', async () => {
  const {tenant, ticket} = await setUpTenant();
  renderApp();

  fireEvent.press(await screen.findByLabelText('Status: New'));
  fireEvent.press(await screen.findByText('In progress'));

  await waitFor(async () =>
    expect(await tenant.getRecord('tickets', ticket.id)).toMatchObject({
      statusId: 'inProgress',
    }),
  );
});

test('the form names a missing title beside the field', async () => {
  await setUpTenant();
  renderApp('tickets/new');

  fireEvent.press(await screen.findByLabelText('Create ticket'));

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('an offline start shows the cached list', async () => {
  const {ticket} = await setUpTenant();
  const {device, unmount} = renderApp('tickets');
  await screen.findByText(ticket.title);
  act(() => device.setConnected(false));
  unmount();

  renderApp('tickets', device);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(ticket.title)).toBeOnTheScreen();
});

test('the board shows a ticket in its column', async () => {
  const {ticket} = await setUpTenant();
  renderApp('tickets');

  fireEvent.press(await screen.findByLabelText('Show as board'));

  await waitFor(() =>
    expect(screen.getByTestId('column-new')).toHaveTextContent(ticket.title, {
      exact: false,
    }),
  );
});
