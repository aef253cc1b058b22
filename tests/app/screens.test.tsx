import {execFileSync} from 'node:child_process';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import type {CollectionName} from '@servitakt/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {linking, portalLinking} from '@app/navigation/linking';
import {renderApp, storeSession} from './renderApp';

const COLLECTION_BY_PARAMETER: Record<string, CollectionName> = {
  ':callbackId': 'callbacks',
  ':categoryId': 'ticketCategories',
  ':contactId': 'contacts',
  ':customerId': 'customers',
  ':entryId': 'auditEntries',
  ':mailboxId': 'mailboxes',
  ':statusId': 'workflowStatuses',
  ':taskId': 'tasks',
  ':templateId': 'recurringTickets',
  ':ticketId': 'tickets',
  ':userId': 'users',
};

function listPaths(screens: object): string[] {
  return Object.values(screens).flatMap((route: string | {screens: object}) =>
    typeof route === 'string' ? route : listPaths(route.screens),
  );
}

let tenant: TestTenant;

beforeAll(async () => {
  const output = execFileSync('tsx', ['dev/scripts/seedDemo.ts'], {
    encoding: 'utf8',
    env: process.env,
  });
  tenant = await TestTenant.open(output.trim().split('\n').at(-1)!);
}, 180_000);

async function resolveSegment(segment: string) {
  if (segment === ':provider') return 'imap';
  if (!segment.startsWith(':')) return segment;
  return (await tenant.listRecords(COLLECTION_BY_PARAMETER[segment]!)).at(-1)!
    .id;
}

/** React Native crashes on a string outside `Text`, which the browser and the test renderer accept. */
function listBareStrings(node: typeof screen.root): string[] {
  if ((node.type as string) === 'Text') return [];
  return node.children.flatMap(child =>
    typeof child === 'string' ? child : listBareStrings(child),
  );
}

test.each([
  ...listPaths(linking.config!.screens).map(path => [path, 'admin']),
  ...listPaths(portalLinking.config!.screens).map(path => [path, 'portal']),
])('the deep link "%s" renders its screen for role=%s', async (path, role) => {
  const logError = jest.spyOn(console, 'error').mockClear();
  const users = await tenant.listRecords('users');
  await storeSession(users.find(user => user.role === role)!);

  renderApp((await Promise.all(path.split('/').map(resolveSegment))).join('/'));

  await waitFor(() => {
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });
  expect(
    screen.queryByText(
      /^(Something went wrong|Not found|No access|Could not load)$/,
    ),
  ).toBeNull();
  expect(listBareStrings(screen.UNSAFE_root)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
