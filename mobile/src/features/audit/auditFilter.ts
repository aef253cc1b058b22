import {
  auditQueries,
  buildQuery,
  getDayRange,
  type CalendarDay,
  type RecordQuery,
} from '@servitakt/domain';

export interface AuditFilter {
  /** Null selects the changes that no person made. */
  userId?: string | null;
  entity?: string;
  entityId?: string;
  fromDay?: CalendarDay;
  /** Inclusive. */
  untilDay?: CalendarDay;
}

export function isFilterActive(filter: AuditFilter): boolean {
  return Object.values(filter).some(value => value !== undefined);
}

/** Derived entries are included once `entity` is set, so that a record's history is complete. */
export function buildAuditQuery({
  userId,
  entity,
  entityId,
  fromDay,
  untilDay,
}: AuditFilter): RecordQuery<'auditEntries'> {
  return buildQuery(auditQueries.entries, {
    equals: {userId, entity, entityId, isDerived: entity ? undefined : false},
    range: {
      from: fromDay ? getDayRange(fromDay).from : undefined,
      until: untilDay ? getDayRange(untilDay).until : undefined,
    },
  });
}
