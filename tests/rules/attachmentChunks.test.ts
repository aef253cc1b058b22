import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {getRecordPath} from '@servitakt/domain';
import {actorsByName, DEPARTMENT_ID} from './actors';
import {setUpRules} from './environment';

const {server, connectActor} = setUpRules('attachment-chunks');

/** Stores an attachment with one chunk in the actor's tenant, and returns the actor's reference to the chunk. */
async function connectToChunk(actorName: string) {
  const actor = actorsByName[actorName]!;
  const chunkPath = getRecordPath(actor.tenantId, 'attachmentChunks', 'file_0');
  await server
    .doc(getRecordPath(actor.tenantId, 'attachments', 'file'))
    .set({departmentId: DEPARTMENT_ID});
  await server.doc(chunkPath).set({attachmentId: 'file', data: ''});
  return (await connectActor(actor)).doc(chunkPath);
}

test.each(['technician', 'same department'])(
  '%s reads a chunk',
  async actorName => {
    await assertSucceeds((await connectToChunk(actorName)).get());
  },
);

test.each(['other department', 'other tenant', 'portal', 'deactivated'])(
  '%s cannot read a chunk',
  async actorName => {
    await assertFails((await connectToChunk(actorName)).get());
  },
);

test('an admin cannot change a chunk', async () => {
  await assertFails((await connectToChunk('admin')).update({data: 'AAAA'}));
});
