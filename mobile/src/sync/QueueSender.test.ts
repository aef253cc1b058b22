import {randomUUID} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Command} from '@servitakt/domain';
import type {RowListener} from '@app/firebase/recordGateway';
import {createConnectionStore} from './connection';
import {QueueSender} from './QueueSender';
import type {Transport} from './sendEntries';
import {WriteQueue} from './WriteQueue';

function acceptCommands(commands: Command[]) {
  return {
    results: commands.map(({id}) => ({
      commandId: id,
      isAccepted: true,
      conflicts: [],
    })),
  };
}

/** A started sender that is offline, with `entryCount` queued commands and a server that accepts all. */
async function setUpSender(entryCount: number) {
  const queue = new WriteQueue('queue:', randomUUID);
  for (let index = 0; index < entryCount; index++) {
    await queue.append({
      label: String(index),
      write: {kind: 'command', type: 'createTicket', payload: {}},
      changes: [],
    });
  }
  const execute = jest.fn<object, [Command[]]>(acceptCommands);
  const receiptListeners: RowListener[] = [];
  const transport = {
    callFunction: (_name: string, {commands}: {commands: Command[]}) =>
      Promise.resolve(commands).then(execute),
    records: {
      watchRecord: (
        _collection: string,
        _id: string,
        listener: RowListener,
      ) => {
        receiptListeners.push(listener);
        return () => undefined;
      },
    },
  };
  const connection = createConnectionStore();
  connection.setState({isDeviceConnected: false});
  new QueueSender(
    queue,
    transport as unknown as Transport,
    connection,
    'user',
  ).start();

  async function connect() {
    connection.setState({isDeviceConnected: true});
    await jest.advanceTimersByTimeAsync(0);
  }
  const listStatuses = () => queue.entries.map(({state}) => state.status);
  return {queue, execute, receiptListeners, connect, listStatuses};
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('nothing is sent while the device is offline', async () => {
  const {execute} = await setUpSender(1);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(execute).not.toHaveBeenCalled();
});

test('a long queue is sent in order', async () => {
  const {queue, execute, connect} = await setUpSender(60);

  await connect();

  const sentIds = execute.mock.calls.flatMap(([commands]) =>
    commands.map(({id}) => id),
  );
  expect(sentIds).toEqual(queue.entries.map(({id}) => id));
});

test('a thrown error repeats the same command', async () => {
  const {execute, connect} = await setUpSender(1);
  execute.mockImplementationOnce(() => {
    throw new Error('functions/internal');
  });
  await connect();

  await jest.advanceTimersByTimeAsync(1000);

  expect(execute.mock.calls[1]).toEqual(execute.mock.calls[0]);
});

test('commands after a transient failure stay queued', async () => {
  const {execute, connect, listStatuses} = await setUpSender(2);
  execute
    .mockReturnValue({results: []})
    .mockImplementationOnce(commands => acceptCommands(commands.slice(0, 1)));

  await connect();

  expect(listStatuses()).toEqual(['acknowledged', 'queued']);
});

test('an accepted command stays until its receipt is delivered', async () => {
  const {receiptListeners, connect, listStatuses} = await setUpSender(1);
  await connect();
  expect(listStatuses()).toEqual(['acknowledged']);

  receiptListeners[0]!.onRows([]);

  expect(listStatuses()).toEqual([]);
});

test('a rejected command is kept with its failure and not sent again', async () => {
  const {queue, execute, connect} = await setUpSender(1);
  execute.mockImplementation(([command]) => ({
    results: [
      {commandId: command!.id, isAccepted: false, failure: {kind: 'readOnly'}},
    ],
  }));
  await connect();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queue.entries).toMatchObject([
    {state: {status: 'rejected', failure: {kind: 'readOnly'}}},
  ]);
  expect(execute).toHaveBeenCalledTimes(1);
});
