import {randomUUID} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import entryV1 from './fixtures/queueEntry.v1.json';
import {groupProblems, type EntryState, type NewEntry} from './queueEntry';
import {WriteQueue} from './WriteQueue';

const REJECTED: EntryState = {status: 'rejected', failure: {kind: 'readOnly'}};

function buildEntry(
  label: string,
  payload: object = {},
  createdId?: string,
): NewEntry {
  const record = {
    id: createdId!,
    tenantId: 'tenant',
    createdAt: 0,
    updatedAt: 0,
  };
  return {
    label,
    write: {kind: 'command', type: 'updateTicket', payload},
    changes: createdId
      ? [{collection: 'tickets', record, changedFields: null}]
      : [],
  };
}

async function openQueue(keyPrefix = 'queue:') {
  const queue = new WriteQueue(keyPrefix, randomUUID);
  await queue.restore();
  return queue;
}

function setAllStates(queue: WriteQueue, state: EntryState) {
  return queue.setStates(new Map(queue.entries.map(({id}) => [id, state])));
}

beforeEach(() => AsyncStorage.clear());

test('entries keep their order across restarts', async () => {
  await (await openQueue()).append(buildEntry('first'));
  await (await openQueue()).append(buildEntry('second'));

  const {entries} = await openQueue();

  expect(entries.map(({label}) => label)).toEqual(['first', 'second']);
});

test('another user’s queue is not read', async () => {
  await (await openQueue('queue:first:')).append(buildEntry('entry'));

  expect((await openQueue('queue:second:')).entries).toEqual([]);
});

test('an entry that cannot be stored is not queued', async () => {
  const queue = await openQueue();
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(queue.append(buildEntry('entry'))).rejects.toThrow(
    'disk is full',
  );

  expect(queue.entries).toEqual([]);
});

test('a stored entry of format version 1 opens whole', async () => {
  await AsyncStorage.setItem('queue:command-1', JSON.stringify(entryV1));

  expect((await openQueue()).entries).toEqual([entryV1]);
});

test('an entry of an unknown version fails the start and stays stored', async () => {
  const json = JSON.stringify({...entryV1, schemaVersion: 99});
  await AsyncStorage.setItem('queue:command-1', json);

  await expect(openQueue()).rejects.toThrow('schemaVersion=99');

  expect(await AsyncStorage.getItem('queue:command-1')).toBe(json);
});

test('retrying a conflict starts from the server’s value', async () => {
  const queue = await openQueue();
  await queue.append(
    buildEntry('entry', {changes: {title: 'mine'}, baseValues: {title: 'old'}}),
  );
  await setAllStates(queue, {
    status: 'conflicted',
    conflicts: [{field: 'title', serverValue: 'theirs', rejectedValue: 'mine'}],
  });

  await queue.retry(queue.entries);

  expect(queue.entries).toMatchObject([
    {
      state: {status: 'queued'},
      write: {
        payload: {changes: {title: 'mine'}, baseValues: {title: 'theirs'}},
      },
    },
  ]);
});

test('a rejected write is grouped with the creation that it refers to', async () => {
  const queue = await openQueue();
  await queue.append(buildEntry('ticket', {id: 'new-ticket'}, 'new-ticket'));
  await queue.append(buildEntry('unrelated', {ticketId: 'other-ticket'}));
  await queue.append(buildEntry('note', {ticketId: 'new-ticket'}));
  await setAllStates(queue, REJECTED);

  const labels = groupProblems(queue.entries).map(group =>
    group.map(({label}) => label),
  );

  expect(labels).toEqual([['ticket', 'note'], ['unrelated']]);
});
