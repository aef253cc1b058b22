import {applyPendingChanges, estimateRows} from './resolveRows';
import type {Source, SourceResult} from './source';

const OPEN_TICKETS: Source = {
  collection: 'tickets',
  filters: [{field: 'isClosed', operator: '==', value: false}],
  orderBy: [{field: 'createdAt', direction: 'desc'}],
  pageSize: 50,
};

function buildRow(id: string, fields: object = {}) {
  return {
    id,
    tenantId: 'tenant',
    createdAt: 1,
    updatedAt: 1,
    isClosed: false,
    ...fields,
  };
}

function buildResult(
  receivedAt: number,
  ...rows: SourceResult['rows']
): SourceResult {
  return {rows, receivedAt, hasMore: false, status: 'stored'};
}

describe('applyPendingChanges', () => {
  test('a created record takes its sorted position', () => {
    const created = buildRow('new', {createdAt: 2});

    const rows = applyPendingChanges(
      OPEN_TICKETS,
      [buildRow('old')],
      [{collection: 'tickets', record: created, changedFields: null}],
    );

    expect(rows.map(({id}) => id)).toEqual(['new', 'old']);
  });

  test('the server’s version of a created record replaces the prediction', () => {
    const delivered = buildRow('a', {number: 7});

    const rows = applyPendingChanges(
      OPEN_TICKETS,
      [delivered],
      [
        {
          collection: 'tickets',
          record: buildRow('a', {number: null}),
          changedFields: null,
        },
      ],
    );

    expect(rows).toEqual([delivered]);
  });

  test('an update keeps the server’s other fields', () => {
    const rows = applyPendingChanges(
      OPEN_TICKETS,
      [buildRow('a', {title: 'theirs'})],
      [
        {
          collection: 'tickets',
          record: buildRow('a', {title: 'old', priority: 'high'}),
          changedFields: {priority: 'high'},
        },
      ],
    );

    expect(rows).toMatchObject([{title: 'theirs', priority: 'high'}]);
  });

  test('an update removes a record that no longer matches', () => {
    const rows = applyPendingChanges(
      OPEN_TICKETS,
      [buildRow('a')],
      [
        {
          collection: 'tickets',
          record: buildRow('a', {isClosed: true}),
          changedFields: {isClosed: true},
        },
      ],
    );

    expect(rows).toEqual([]);
  });
});

describe('estimateRows', () => {
  test('a source without a result is answered from the other results', () => {
    const other = buildResult(
      1,
      buildRow('open'),
      buildRow('closed', {isClosed: true}),
    );

    expect(estimateRows(OPEN_TICKETS, undefined, [other])).toMatchObject([
      {id: 'open'},
    ]);
  });

  test('a later result updates a stored row', () => {
    const stored = buildResult(1, buildRow('a'));
    const later = buildResult(2, buildRow('a', {updatedAt: 2, isClosed: true}));

    expect(estimateRows(OPEN_TICKETS, stored, [stored, later])).toEqual([]);
  });

  test('an earlier result does not bring back a row that has left the list', () => {
    const stored = buildResult(2);

    expect(
      estimateRows(OPEN_TICKETS, stored, [
        buildResult(1, buildRow('a')),
        stored,
      ]),
    ).toEqual([]);
  });
});
