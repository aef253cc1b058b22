import {
  collectionDefinitions,
  collectionNames,
  scopeQuery,
  type CollectionName,
  type Filter,
} from '@servitakt/domain';
import {actorsByName, type Actor} from './actors';
import {RULES_SOURCE, setUpRules, type Client} from './environment';
import {
  getExpectedOutcomes,
  type Outcome,
  type Outcomes,
} from './expectedOutcomes';
import {buildStoredDocument, type Access, type Row} from './row';
import {rowsByCollection} from './rows';

const {server, connectActor} = setUpRules('matrix');
const clientsByActor = new Map<Actor, Client>();

beforeAll(() =>
  Promise.all(
    Object.values(actorsByName).map(async actor =>
      clientsByActor.set(actor, await connectActor(actor)),
    ),
  ),
);

function getAccess(collection: string, row: Row): Access {
  return row.access ?? collectionDefinitions[collection as CollectionName];
}

function listScopeFilters(collection: string, row: Row, {user}: Actor) {
  if (row.access) return [];
  const query = {
    collection: collection as CollectionName,
    filters: [],
    orderBy: [],
    pageSize: 50,
  };
  return scopeQuery(query, user).filters;
}

/** Any error but a denial fails the test. */
function convertDenial(error: {code?: string}): Outcome {
  if (error.code === 'permission-denied') return 'denied';
  throw error as Error;
}

function awaitOutcome(request: Promise<unknown>): Promise<Outcome> {
  return request.then((): Outcome => 'allowed', convertDenial);
}

async function runOperations(
  collectionName: string,
  row: Row,
  actor: Actor,
): Promise<Outcomes> {
  const path = getAccess(collectionName, row).isTopLevel
    ? collectionName
    : `tenants/${actor.tenantId}/${collectionName}`;
  const document = buildStoredDocument(row, actor);
  const collection = clientsByActor.get(actor)!.collection(path);
  const reference = collection.doc(document.id);

  function listDocuments(filters: readonly Filter[]): Promise<Outcome> {
    let query = collection.limit(50);
    for (const {field, operator, value} of filters) {
      query = query.where(field, operator, value);
    }
    return query
      .get({source: 'server'})
      .then(
        ({docs}): Outcome =>
          docs.some(({id}) => id === document.id) ? 'allowed' : 'filtered',
        convertDenial,
      );
  }

  const create = await awaitOutcome(reference.set(document));
  await server.doc(reference.path).set(document);
  return {
    create,
    get: await awaitOutcome(reference.get({source: 'server'})),
    scopedList: await listDocuments(
      listScopeFilters(collectionName, row, actor),
    ),
    unscopedList: await listDocuments([]),
    update: await awaitOutcome(reference.update(row.changes)),
    delete: await awaitOutcome(reference.delete()),
  };
}

async function mapActors(
  getOutcomes: (actor: Actor) => Outcomes | Promise<Outcomes>,
) {
  const entries = Object.entries(actorsByName).map(
    async ([name, actor]) => [name, await getOutcomes(actor)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

test.each(Object.entries(rowsByCollection))(
  '%s: each actor has exactly the defined access',
  async (collection, row) => {
    const outcomes = await mapActors(actor =>
      runOperations(collection, row, actor),
    );

    expect(outcomes).toEqual(
      await mapActors(actor =>
        getExpectedOutcomes(getAccess(collection, row), actor),
      ),
    );
  },
);

test('each collection in collectionNames has a row', () => {
  expect(collectionNames.filter(name => !rowsByCollection[name])).toEqual([]);
});

test('each collection in firestore.rules has a row', () => {
  const names = [...RULES_SOURCE.matchAll(/match\s+(\/\S+)/g)]
    .flatMap(([, path]) => path!.split('/'))
    .filter(segment => /^\w+$/.test(segment))
    .filter(segment => segment !== 'databases' && segment !== 'documents');

  expect(names).toContain('tickets');
  expect(names.filter(name => !rowsByCollection[name])).toEqual([]);
});
