import {isChannelEnabled, isUnread, listNotificationKinds} from './settings';

test.each([
  ['device', 'noteAdded', true],
  ['mail', 'noteAdded', false],
  ['mail', 'ticketAssigned', true],
] as const)('channel=%s kind=%s defaults to %s', (channel, kind, expected) => {
  expect(isChannelEnabled(null, channel, kind)).toBe(expected);
});

test('a choice applies to its channel only', () => {
  const settings = {device: {}, mail: {ticketAssigned: false}};

  expect(isChannelEnabled(settings, 'mail', 'ticketAssigned')).toBe(false);
  expect(isChannelEnabled(settings, 'device', 'ticketAssigned')).toBe(true);
});

test('only a role that may choose a plan receives trial notifications', () => {
  expect(listNotificationKinds('admin')).toContain('trialEnded');
  expect(listNotificationKinds('technician')).not.toContain('trialEnded');
});

test.each([
  [false, 100, true],
  [false, 99, false],
  [true, 100, false],
])(
  'isRead=%s createdAt=%i with allReadAt=100 is unread: %s',
  (isRead, createdAt, expected) => {
    expect(isUnread({isRead, createdAt}, {allReadAt: 100})).toBe(expected);
  },
);
