import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryClient} from '@tanstack/react-query';
import {RecordCache} from './RecordCache';
import {buildRecordSource} from './source';

const WATCHED = buildRecordSource('tickets', 'watched');

function buildRow(id: string, textLength = 0) {
  return {
    id,
    tenantId: 'tenant',
    createdAt: 1,
    updatedAt: 1,
    description: 'x'.repeat(textLength),
  };
}

async function openCache() {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const cache = new RecordCache(
    queryClient,
    'cache:',
    ({recordId}) => recordId === WATCHED.recordId,
  );
  await cache.restore();
  return cache;
}

function fillCache(cache: RecordCache) {
  for (let index = 0; index < 20; index++) {
    cache.saveRows(
      buildRecordSource('tickets', `t${index}`),
      [buildRow(`t${index}`, 400_000)],
      false,
    );
  }
}

beforeEach(() => AsyncStorage.clear());

test('saved rows are restored as unconfirmed', async () => {
  (await openCache()).saveRows(WATCHED, [buildRow('a')], false);

  expect((await openCache()).getResult(WATCHED)).toMatchObject({
    rows: [buildRow('a')],
    status: 'stored',
  });
});

test('the stored size stays within its limit', async () => {
  fillCache(await openCache());

  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(
    items.reduce((sum, [, json]) => sum + json!.length, 0),
  ).toBeLessThanOrEqual(2_500_000);
});

test('a watched source outlasts newer unwatched ones', async () => {
  const cache = await openCache();
  cache.saveRows(WATCHED, [buildRow('a')], false);

  fillCache(cache);

  expect((await openCache()).getResult(WATCHED)?.rows).toHaveLength(1);
});

test('an oversized result is stored in part and marked incomplete', async () => {
  (await openCache()).saveRows(
    WATCHED,
    [buildRow('a', 300_000), buildRow('b', 300_000)],
    false,
  );

  expect((await openCache()).getResult(WATCHED)).toMatchObject({
    rows: [{id: 'a'}],
    hasMore: true,
  });
});

test('a forbidden source is removed from the device', async () => {
  const cache = await openCache();
  cache.saveRows(WATCHED, [buildRow('a')], false);

  cache.forbidSource(WATCHED);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a confirmed change reaches a result without a listener', async () => {
  const row = buildRow('watched');
  (await openCache()).saveRows(WATCHED, [row], false);

  (await openCache()).applyChanges([
    {collection: 'tickets', record: row, changedFields: {description: 'new'}},
  ]);

  expect((await openCache()).getResult(WATCHED)?.rows).toMatchObject([
    {description: 'new'},
  ]);
});

test('a forbidden record leaves the stored lists', async () => {
  const list = {...WATCHED, recordId: undefined, filters: []};
  (await openCache()).saveRows(
    list,
    [buildRow('watched'), buildRow('other')],
    false,
  );

  (await openCache()).forbidSource(WATCHED);

  expect((await openCache()).getResult(list)?.rows).toEqual([
    buildRow('other'),
  ]);
});
