import {getRecordPath, type CounterName} from '@servitakt/domain';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

/**
 * Allocates gapless numbers for one transaction attempt. A counter is read
 * outside the transaction and written with a `lastUpdateTime` precondition,
 * because concurrent locked reads of one document deadlock and time out.
 */
export class NumberAllocator {
  private readonly counters = new Map<
    CounterName,
    {snapshot: Promise<DocumentSnapshot>; allocatedCount: number}
  >();

  constructor(
    private readonly firestore: Firestore,
    private readonly tenantId: string,
  ) {}

  get hasAllocations(): boolean {
    return this.counters.size > 0;
  }

  async allocateNumber(name: CounterName): Promise<number> {
    const counter = this.counters.get(name) ?? {
      snapshot: this.readCounter(name),
      allocatedCount: 0,
    };
    this.counters.set(name, counter);
    const offset = ++counter.allocatedCount;
    return getLastNumber(await counter.snapshot) + offset;
  }

  async writeCounters(transaction: Transaction): Promise<void> {
    for (const counter of this.counters.values()) {
      const snapshot = await counter.snapshot;
      transaction.update(
        snapshot.ref,
        {lastNumber: getLastNumber(snapshot) + counter.allocatedCount},
        {lastUpdateTime: snapshot.updateTime},
      );
    }
  }

  private async readCounter(name: CounterName): Promise<DocumentSnapshot> {
    const reference = this.firestore.doc(
      getRecordPath(this.tenantId, 'counters', name),
    );
    const snapshot = await reference.get();
    if (snapshot.exists) return snapshot;
    // Incrementing by 0 creates the counter without resetting a concurrent first allocation.
    await reference.set(
      {id: name, tenantId: this.tenantId, lastNumber: FieldValue.increment(0)},
      {merge: true},
    );
    return reference.get();
  }
}

function getLastNumber(snapshot: DocumentSnapshot): number {
  return snapshot.get('lastNumber') as number;
}
