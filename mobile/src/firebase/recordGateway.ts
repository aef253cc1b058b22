import {
  decodeValue,
  encodeFields,
  encodeValue,
  getCollectionPath,
  getFieldValue,
  getRecordPath,
  getTotalOrder,
  type CollectionName,
  type RecordMetadata,
  type RecordOf,
  type RecordQuery,
} from '@servitakt/domain';
import * as firestore from 'firebase/firestore';
import type {Unsubscribe} from '@app/device/device';
import {
  getErrorKind,
  limitDuration,
  type RequestErrorKind,
} from './requestError';

/** Needed to receive the server's confirmation of a result that the SDK had cached. */
const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** The rows after `after`: up to and including `through`, or else one page of them. */
export interface PageBounds {
  after?: RecordMetadata;
  through?: RecordMetadata;
}

export interface RowListener {
  onRows: (rows: RecordMetadata[]) => void;
  onError: (kind: RequestErrorKind) => void;
}

export interface Aggregate {
  count: number;
  /** The total of the query's `sumField`, or 0 without one. */
  sum: number;
}

function decodeRow(snapshot: firestore.DocumentSnapshot): RecordMetadata {
  return decodeValue(snapshot.data()) as RecordMetadata;
}

function getCursor({orderBy}: RecordQuery, row: RecordMetadata): unknown[] {
  return getTotalOrder(orderBy).map(({field}) =>
    encodeValue(field, getFieldValue(row, field)),
  );
}

/**
 * One tenant's records. Listeners report server snapshots only: on an offline
 * start the SDK emits empty `fromCache` snapshots, which must not replace stored lists.
 */
export class RecordGateway {
  constructor(
    private readonly database: firestore.Firestore,
    private readonly tenantId: string,
  ) {}

  watchPage(
    query: RecordQuery,
    {after, through}: PageBounds,
    {onRows, onError}: RowListener,
  ): Unsubscribe {
    const pageQuery = firestore.query(
      this.buildFilteredQuery(query),
      ...getTotalOrder(query.orderBy).map(({field, direction}) =>
        firestore.orderBy(
          field === 'id' ? firestore.documentId() : field,
          direction,
        ),
      ),
      ...(after ? [firestore.startAfter(...getCursor(query, after))] : []),
      through
        ? firestore.endAt(...getCursor(query, through))
        : firestore.limit(query.pageSize),
    );
    return firestore.onSnapshot(
      pageQuery,
      LISTEN_OPTIONS,
      ({metadata, docs}) => {
        if (!metadata.fromCache) onRows(docs.map(decodeRow));
      },
      error => onError(getErrorKind(error)),
    );
  }

  /** Reports one row, or none if the record does not exist. */
  watchRecord(
    collection: CollectionName,
    id: string,
    {onRows, onError}: RowListener,
  ): Unsubscribe {
    return firestore.onSnapshot(
      this.getReference(collection, id),
      LISTEN_OPTIONS,
      snapshot => {
        if (!snapshot.metadata.fromCache)
          onRows(snapshot.exists() ? [decodeRow(snapshot)] : []);
      },
      error => onError(getErrorKind(error)),
    );
  }

  /** Shares the listener on the user's own document, so it costs no further read. */
  watchReachability(
    userId: string,
    listener: (isReachable: boolean) => void,
  ): Unsubscribe {
    return firestore.onSnapshot(
      this.getReference('users', userId),
      LISTEN_OPTIONS,
      ({metadata}) => listener(!metadata.fromCache),
      // A refusal is an answer from the server.
      () => listener(true),
    );
  }

  /** Reads a record once, past the app's cache. Rejects if it does not exist. */
  async fetchRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name>> {
    const snapshot = await limitDuration(
      firestore.getDocFromServer(this.getReference(collection, id)),
    );
    if (!snapshot.exists())
      throw new Error(`No record id=${id} in collection=${collection}`);
    return decodeRow(snapshot) as RecordOf<Name>;
  }

  async fetchAggregate(query: RecordQuery): Promise<Aggregate> {
    const fields = {
      count: firestore.count(),
      ...(query.sumField && {sum: firestore.sum(query.sumField)}),
    };
    const snapshot = await limitDuration(
      firestore.getAggregateFromServer(this.buildFilteredQuery(query), fields),
    );
    const {count, sum = 0} = snapshot.data() as {count: number; sum?: number};
    return {count, sum};
  }

  /** Only for collections that are `isOwnerWritable` or `isOwnerUpdatable`. */
  writeOwnRecord(
    collection: CollectionName,
    id: string,
    fields: object,
  ): Promise<void> {
    return limitDuration(
      firestore.setDoc(
        this.getReference(collection, id),
        encodeFields(fields),
        {merge: true},
      ),
    );
  }

  /** Enabling reconnects at once, without the SDK's backoff. */
  setNetworkEnabled(isEnabled: boolean): Promise<void> {
    return isEnabled
      ? firestore.enableNetwork(this.database)
      : firestore.disableNetwork(this.database);
  }

  private getReference(
    collection: CollectionName,
    id: string,
  ): firestore.DocumentReference {
    return firestore.doc(
      this.database,
      getRecordPath(this.tenantId, collection, id),
    );
  }

  private buildFilteredQuery({
    collection,
    filters,
  }: RecordQuery): firestore.Query {
    return firestore.query(
      firestore.collection(
        this.database,
        getCollectionPath(this.tenantId, collection),
      ),
      ...filters.map(({field, operator, value}) =>
        firestore.where(field, operator, encodeValue(field, value)),
      ),
    );
  }
}
