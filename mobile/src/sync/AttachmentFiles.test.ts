import {createTestFileAccess} from '@servitakt/dev/testing/testFileAccess';
import {CHUNK_BYTES, type Command} from '@servitakt/domain';
import type {CallFunction} from '@app/firebase/callables';
import {AttachmentFiles} from './AttachmentFiles';

const INFO = {
  id: 'file',
  name: 'dump.bin',
  contentType: 'application/octet-stream',
  size: CHUNK_BYTES + 3,
};

async function setUpFiles() {
  const store = createTestFileAccess().files;
  const executeCommand = jest.fn<object, [Command]>(() => ({isAccepted: true}));
  const callFunction = (_name: string, {commands}: {commands: Command[]}) =>
    Promise.resolve({results: [executeCommand(commands[0]!)]});
  const fetchRecord = jest.fn().mockResolvedValue({data: btoa('abc')});
  const files = new AttachmentFiles(
    store,
    'user',
    callFunction as unknown as CallFunction,
    {fetchRecord},
  );
  await files.keepPickedFile(
    `data:;base64,${Buffer.alloc(INFO.size).toString('base64')}`,
    INFO,
  );
  return {store, files, executeCommand};
}

test('an interrupted upload continues with the chunk that failed', async () => {
  const {files, executeCommand} = await setUpFiles();
  executeCommand
    .mockReturnValueOnce({isAccepted: true})
    .mockImplementationOnce(() => {
      throw new Error('offline');
    });
  await expect(files.uploadFile(INFO)).rejects.toThrow('offline');

  await files.uploadFile(INFO);

  expect(executeCommand.mock.calls.map(([{id}]) => id)).toEqual([
    'file_0',
    'file_1',
    'file_1',
  ]);
});

test('a refused chunk yields its failure', async () => {
  const {files, executeCommand} = await setUpFiles();
  executeCommand.mockReturnValue({
    isAccepted: false,
    failure: {kind: 'readOnly'},
  });

  expect(await files.uploadFile(INFO)).toEqual({kind: 'readOnly'});
});

test('a file that is gone is refused, so that it cannot block the queue', async () => {
  const {files} = await setUpFiles();

  expect(await files.uploadFile({...INFO, id: 'gone'})).toMatchObject({
    rule: 'uploadIncomplete',
  });
});

test.each([true, false])(
  'a picked file with isInUse=%s is kept accordingly',
  async isInUse => {
    const {files} = await setUpFiles();

    await files.removeUnusedFiles(() => isInUse);

    expect((await files.findUri(INFO)) !== null).toBe(isInUse);
  },
);

test("a sender's file name cannot leave its directory", async () => {
  const {files, store} = await setUpFiles();

  await files.downloadFile({
    ...INFO,
    id: 'mail',
    name: '../../queue.db',
    size: 3,
  });

  expect(
    await store.listNames(['cache', 'attachments', 'user', 'mail']),
  ).toEqual(['_._.._queue.db']);
});
