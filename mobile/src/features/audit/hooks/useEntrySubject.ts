import {useNavigation} from '@react-navigation/native';
import type {AuditEntry} from '@servitakt/domain';
import {useTranslation} from 'react-i18next';
import {useRecord} from '@app/sync';
import {getKindLabel} from '../describeEntry';
import {getRecordRoute} from '../recordRoutes';

interface EntrySubject {
  name: string;
  /** Null if the record is deleted or has no screen. */
  openRecord: (() => void) | null;
}

/** The record that `entry` is about. A note or a mail stands for its ticket. */
export function useEntrySubject(entry: AuditEntry): EntrySubject {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {entity, entityId, entityLabel, action, after} = entry;
  const ticketId = typeof after?.ticketId === 'string' ? after.ticketId : null;
  const ticket = useRecord('tickets', entityLabel ? null : ticketId).record;
  const route = ticketId
    ? getRecordRoute('tickets', ticketId)
    : getRecordRoute(entity, entityId);
  return {
    name: entityLabel ?? ticket?.title ?? getKindLabel(t, entity),
    openRecord:
      route && action !== 'delete' ? () => navigation.navigate(...route) : null,
  };
}
