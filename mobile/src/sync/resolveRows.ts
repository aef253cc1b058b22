import {evaluateQuery, type RecordMetadata} from '@servitakt/domain';
import type {PendingChange} from './pendingChange';
import type {Source, SourceResult} from './source';

/**
 * Estimates a source that no listener has confirmed, from its stored result and
 * every result of its collection that was received later. This opens a detail,
 * a filter or a search at once, and offline without an earlier visit.
 */
export function estimateRows(
  source: Source,
  stored: SourceResult | undefined,
  collectionResults: SourceResult[],
): RecordMetadata[] {
  const laterResults = collectionResults.filter(
    ({receivedAt}) => receivedAt > (stored?.receivedAt ?? 0),
  );
  const rowsById = new Map<string, RecordMetadata>();
  for (const row of [
    ...(stored?.rows ?? []),
    ...laterResults.flatMap(({rows}) => rows),
  ]) {
    if (row.updatedAt >= (rowsById.get(row.id)?.updatedAt ?? 0))
      rowsById.set(row.id, row);
  }
  return evaluateQuery(source, [...rowsById.values()]);
}

/** Applying a change that `rows` already contains has no further effect. */
export function applyPendingChanges(
  source: Source,
  rows: RecordMetadata[],
  changes: readonly PendingChange[],
): RecordMetadata[] {
  if (changes.length === 0) return rows;
  const rowsById = new Map(rows.map(row => [row.id, row]));
  for (const {record, changedFields, isDeleted} of changes) {
    const current = rowsById.get(record.id);
    if (isDeleted) rowsById.delete(record.id);
    else
      rowsById.set(
        record.id,
        current ? {...current, ...changedFields} : record,
      );
  }
  return evaluateQuery(source, [...rowsById.values()]);
}
