import {assertFails} from '@firebase/rules-unit-testing';
import {getRecordPath} from '@servitakt/domain';
import {buildMember} from './actors';
import {setUpRules} from './environment';
import {buildStoredDocument} from './row';
import {savedFilterRow} from './rows/triage';

const {server, connectActor} = setUpRules('saved-filters');

async function connectOwner() {
  const actor = buildMember('technician');
  const client = await connectActor(actor);
  const document = buildStoredDocument(savedFilterRow, actor);
  const path = getRecordPath(actor.tenantId, 'savedFilters', document.id);
  return {reference: client.doc(path), document};
}

test.each([
  {name: ''},
  {name: 'x'.repeat(41)},
  {filter: {priority: 'urgent'}},
  {filter: {assigneeId: 7}},
  {filter: {isSpam: 'yes'}},
  {filter: {title: 'Printer'}},
  {ownerId: 'colleague'},
  {role: 'admin'},
])('denies %j', async fields => {
  const {reference, document} = await connectOwner();

  await assertFails(reference.set({...document, ...fields}));
});

test("denies overwriting a colleague's filter", async () => {
  const {reference, document} = await connectOwner();
  await server.doc(reference.path).set({...document, ownerId: 'colleague'});

  await assertFails(reference.set(document));
});
