import {
  auditQueries,
  buildQuery,
  getFieldValue,
  type CollectionName,
} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@app/providers/AccountContext';
import {useRecord, useRecords} from '@app/sync';

/** The name of a record. For a deleted one, admins get the last name in the audit log. */
export function RecordName({
  collection,
  id,
}: {
  collection: CollectionName;
  id: string;
}): string {
  const {t} = useTranslation();
  const canReadAuditLog = usePermission('readAuditLog');
  const {record, status} = useRecord(collection, id);
  const lastEntries = useRecords(
    canReadAuditLog && !record && status === 'ready'
      ? buildQuery(auditQueries.entries, {
          equals: {entity: collection, entityId: id},
          pageSize: 1,
        })
      : null,
  );
  const name = record
    ? (getFieldValue(record, 'name') ?? getFieldValue(record, 'title'))
    : lastEntries.rows[0]?.entityLabel;
  if (typeof name === 'string') return name;
  const isLoading = status === 'loading' || lastEntries.status === 'loading';
  return isLoading ? '…' : t('records.unavailable');
}
