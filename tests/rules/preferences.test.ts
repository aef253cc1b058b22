import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {displayPreferencesSchema, getRecordPath} from '@servitakt/domain';
import {buildMember} from './actors';
import {setUpRules} from './environment';
import {buildStoredDocument} from './row';
import {preferencesRow} from './rows/organisation';

const {server, connectActor} = setUpRules('preferences');

async function connectOwner() {
  const actor = buildMember('technician');
  const client = await connectActor(actor);
  const path = getRecordPath(actor.tenantId, 'preferences', actor.ownerId);
  return {
    tenantId: actor.tenantId,
    reference: client.doc(path),
    document: buildStoredDocument(preferencesRow, actor),
  };
}

const {language, theme} = displayPreferencesSchema.shape;

test.each([
  ...language.options.map(value => ({language: value})),
  ...theme.options.map(value => ({theme: value})),
])('accepts %j', async fields => {
  const {reference, document} = await connectOwner();

  await assertSucceeds(reference.set({...document, ...fields}));
});

test.each([
  {language: 'fr'},
  {theme: 'sepia'},
  {theme: null},
  {role: 'admin'},
  {plan: 'premium'},
  {id: 'colleague'},
  {ownerId: 'colleague'},
  {tenantId: 'otherTenant'},
  {createdAt: 0},
  {updatedAt: 'today'},
])('denies %j on create and on update', async fields => {
  const {reference, document} = await connectOwner();

  await assertFails(reference.set({...document, ...fields}));
  await server.doc(reference.path).set(document);
  await assertFails(reference.update(fields));
});

test.each(['ownerId', 'tenantId', 'language', 'theme', 'updatedAt'])(
  'denies a document without %s',
  async missingField => {
    const {reference, document} = await connectOwner();
    const entries = Object.entries(document).filter(
      ([field]) => field !== missingField,
    );

    await assertFails(reference.set(Object.fromEntries(entries)));
  },
);

test("denies an own document under a colleague's id", async () => {
  const {reference, document} = await connectOwner();

  await assertFails(
    reference.parent.doc('colleague').set({...document, id: 'colleague'}),
  );
});

test('stays writable while the tenant is read-only', async () => {
  const {tenantId, reference, document} = await connectOwner();
  await server
    .doc(getRecordPath(tenantId, 'tenants', tenantId))
    .set({plan: 'essential', isReadOnly: true});

  await assertSucceeds(reference.set(document));
});
