import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {getRecordPath, listNotificationKinds} from '@servitakt/domain';
import {buildMember} from './actors';
import {setUpRules} from './environment';
import {buildStoredDocument} from './row';
import {notificationRows} from './rows/notifications';

const {server, connectActor} = setUpRules('notifications');

/** Stores the owner's document of `collection` and updates it as the owner. */
async function updateOwnDocument(
  collection: keyof typeof notificationRows,
  fields: object,
) {
  const actor = buildMember('technician');
  const client = await connectActor(actor);
  const document = buildStoredDocument(notificationRows[collection], actor);
  const path = getRecordPath(actor.tenantId, collection, document.id);
  await server.doc(path).set(document);
  await client.doc(path).update(fields);
}

test.each([
  {isRead: 'yes'},
  {isRead: true, ownerId: 'colleague'},
  {isRead: true, departmentId: 'none'},
  {isRead: true, content: {kind: 'trialEnded'}},
  {isRead: true, expiresAt: new Date(0)},
])('a notification refuses %j', async fields => {
  await assertFails(updateOwnDocument('notifications', fields));
});

test('the settings accept every notification kind', async () => {
  const choices = Object.fromEntries(
    listNotificationKinds('admin').map(kind => [kind, false]),
  );

  await assertSucceeds(
    updateOwnDocument('notificationSettings', {
      device: choices,
      mail: choices,
      allReadAt: new Date(),
    }),
  );
});

test.each([
  {mail: {unknownKind: true}},
  {mail: null},
  {device: {noteAdded: 'yes'}},
  {allReadAt: 'today'},
  {ownerId: 'colleague'},
  {plan: 'premium'},
])('the settings refuse %j', async fields => {
  await assertFails(updateOwnDocument('notificationSettings', fields));
});
