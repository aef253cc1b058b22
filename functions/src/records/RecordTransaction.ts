import {
  collectionDefinitions,
  FailureError,
  getChangedFields,
  getRecordPath,
  type CollectionName,
  type CounterName,
  type Draft,
  type RecordOf,
  type RecordQuery,
} from '@servitakt/domain';
import DataLoader from 'dataloader';
import {
  FieldPath,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type {ProjectedCollection} from '../portal/projectChange';
import type {Actor, RecordChange} from './buildAuditEntry';
import {buildFirestoreQuery, decodeRecord} from './firestoreQuery';
import type {NumberAllocator} from './NumberAllocator';
import {
  addMetadata,
  generateId,
  writeChanges,
  type WriteTarget,
} from './writeChanges';

/** Audit entries are append-only, counters change through `allocateNumber`, and workloads and projections follow their source. */
type WritableCollection = Exclude<
  CollectionName,
  'auditEntries' | 'counters' | 'workloads' | ProjectedCollection
>;

interface TransactionSetup extends WriteTarget {
  numbers: NumberAllocator;
}

/**
 * The only writer of tenant records. It buffers writes until `flush`, so reads
 * may follow writes: `find` and `get` see the buffered writes, lists do not.
 */
export class RecordTransaction {
  /** Recorded in the audit entries. Null for a job or a webhook. */
  actor: Actor | null = null;
  readonly tenantId: string;
  readonly now: number;

  private readonly changes = new Map<string, RecordChange>();
  private isDeriving = false;
  private orderedIdPrefix: string | undefined;
  private orderedIdCount = 0;
  /** Combines the reads of one tick into one round trip, and caches them. */
  private readonly loader: DataLoader<string, DocumentSnapshot>;

  constructor(private readonly setup: TransactionSetup) {
    const {firestore, transaction, tenantId, now} = setup;
    this.tenantId = tenantId;
    this.now = now;
    this.loader = new DataLoader(paths =>
      transaction.getAll(...paths.map(path => firestore.doc(path))),
    );
  }

  async find<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    const path = this.getPath(collection, id);
    const change = this.changes.get(path);
    if (change) return change.after as RecordOf<Name> | null;
    const snapshot = await this.loader.load(path);
    return snapshot.exists ? decodeRecord<Name>(snapshot) : null;
  }

  async get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name>> {
    const record = await this.find(collection, id);
    if (!record) throw new FailureError({kind: 'notFound'});
    return record;
  }

  /** Returns at most `query.pageSize` records. */
  listPage<Name extends CollectionName>(
    query: RecordQuery<Name>,
  ): Promise<RecordOf<Name>[]> {
    return this.runQuery<Name>(
      this.translateQuery(query).limit(query.pageSize),
    );
  }

  /** Returns every match. Only for sets that do not grow with the tenant. */
  listAll<Name extends CollectionName>(
    query: RecordQuery<Name>,
  ): Promise<RecordOf<Name>[]> {
    return this.runQuery<Name>(this.translateQuery(query));
  }

  /** Returns one page of the matches in id order, which needs no composite index. */
  listById<Name extends CollectionName>(
    query: RecordQuery<Name>,
    afterId: string | null,
  ): Promise<RecordOf<Name>[]> {
    const page = this.translateQuery({...query, orderBy: []})
      .orderBy(FieldPath.documentId())
      .limit(query.pageSize);
    return this.runQuery<Name>(
      afterId === null ? page : page.startAfter(afterId),
    );
  }

  /** Returns those of `ids` that exist. It takes no locks, so they may be stale at the commit. */
  async readUnlocked<Name extends CollectionName>(
    collection: Name,
    ids: readonly string[],
  ): Promise<RecordOf<Name>[]> {
    if (ids.length === 0) return [];
    const {firestore} = this.setup;
    const snapshots = await firestore.getAll(
      ...ids.map(id => firestore.doc(this.getPath(collection, id))),
    );
    return snapshots
      .filter(({exists}) => exists)
      .map(snapshot => decodeRecord<Name>(snapshot));
  }

  /** Returns ascending ids. The records of one transaction share `createdAt`, and Firestore breaks that tie by id. */
  generateOrderedId(): string {
    this.orderedIdPrefix ??= this.generateId();
    return `${this.orderedIdPrefix}-${String(this.orderedIdCount++).padStart(4, '0')}`;
  }

  generateId(): string {
    return generateId(this.setup.firestore);
  }

  allocateNumber(counter: CounterName): Promise<number> {
    return this.setup.numbers.allocateNumber(counter);
  }

  /** The commit fails with ALREADY_EXISTS if `draft.id` is in use. */
  create<Name extends WritableCollection>(
    collection: Name,
    draft: Draft<RecordOf<Name>>,
  ): RecordOf<Name> {
    if (this.changes.has(this.getPath(collection, draft.id))) {
      throw new FailureError({kind: 'alreadyExists'});
    }
    const after = parseRecord(collection, addMetadata(this.setup, draft));
    this.bufferChange({collection, id: draft.id, before: null, after});
    return after;
  }

  /** `record` must have been read in this transaction. Unchanged values write nothing. */
  update<Name extends WritableCollection>(
    collection: Name,
    record: RecordOf<Name>,
    values: Partial<RecordOf<Name>>,
  ): RecordOf<Name> {
    const change = this.changes.get(this.getPath(collection, record.id));
    const current = change ? change.after : record;
    if (!current) throw new FailureError({kind: 'notFound'});
    const changedFields = getChangedFields(current, values);
    if (Object.keys(changedFields).length === 0)
      return current as RecordOf<Name>;
    const after = parseRecord(collection, {
      ...current,
      ...changedFields,
      updatedAt: this.now,
    });
    this.bufferChange({collection, id: record.id, before: record, after});
    return after;
  }

  delete<Name extends WritableCollection>(
    collection: Name,
    record: RecordOf<Name>,
  ): void {
    this.bufferChange({collection, id: record.id, before: record, after: null});
  }

  /** Audits the records that `applyChanges` is the first to write as derived changes. */
  async deriveChanges<Result>(
    applyChanges: () => Promise<Result>,
  ): Promise<Result> {
    const wasDeriving = this.isDeriving;
    this.isDeriving = true;
    try {
      return await applyChanges();
    } finally {
      this.isDeriving = wasDeriving;
    }
  }

  /** Hands the buffered writes to Firestore, with the portal's projections and one audit entry per changed record. */
  flush(cause: string): void {
    const changes = [...this.changes.values()].filter(
      ({before, after}) => before ?? after,
    );
    writeChanges(this.setup, changes, {actor: this.actor, cause});
  }

  /** Keeps the first `before`, so that several changes to one record form one write. */
  private bufferChange(change: RecordChange): void {
    const path = this.getPath(change.collection, change.id);
    const firstChange = this.changes.get(path) ?? {
      ...change,
      isDerived: this.isDeriving,
    };
    this.changes.set(path, {...firstChange, after: change.after});
  }

  private getPath(collection: CollectionName, id: string): string {
    return getRecordPath(this.tenantId, collection, id);
  }

  private translateQuery(query: RecordQuery): Query {
    return buildFirestoreQuery(this.setup.firestore, this.tenantId, query);
  }

  private async runQuery<Name extends CollectionName>(
    query: Query,
  ): Promise<RecordOf<Name>[]> {
    const {docs} = await this.setup.transaction.get(query);
    return docs.map(snapshot => decodeRecord<Name>(snapshot));
  }
}

function parseRecord<Name extends CollectionName>(
  collection: Name,
  record: object,
): RecordOf<Name> {
  return collectionDefinitions[collection].schema.parse(
    record,
  ) as RecordOf<Name>;
}
