import type {RecordMetadata} from '@servitakt/domain';

type Row = Pick<RecordMetadata, 'id' | 'createdAt'>;

/** Finds the rows that a live list has gained since its first snapshot. */
export class ArrivalTracker {
  private newestInitialAt: number | null = null;
  private readonly reportedIds = new Set<string>();

  /** Returns each row once. An older row that moves up into the page is no arrival. */
  takeArrivals<Arrival extends Row>(rows: readonly Arrival[]): Arrival[] {
    const newestInitialAt = (this.newestInitialAt ??= Math.max(
      0,
      ...rows.map(({createdAt}) => createdAt),
    ));
    const arrivals = rows.filter(
      ({id, createdAt}) =>
        createdAt > newestInitialAt && !this.reportedIds.has(id),
    );
    for (const {id} of arrivals) this.reportedIds.add(id);
    return arrivals;
  }
}
