import {
  buildQuery,
  collectionDefinitions,
  collectionNames,
  organisationQueries,
  type AuditEntry,
} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '@app/components/filter-chips';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Row} from '@app/components/row';
import {Sheet} from '@app/components/sheet';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useRecords, type RecordList} from '@app/sync';
import type {AuditFilter} from '../../auditFilter';
import {getKindLabel} from '../../describeEntry';
import {ActorAvatar} from '../entry-row';

/** Includes deactivated users, whose entries remain. */
const STAFF_QUERY = buildQuery(organisationQueries.users, {
  equals: {customerId: null},
});

const FILTERABLE_COLLECTIONS = collectionNames.filter(name => {
  const {isUnaudited, isAuditDetail, isOwnerWritable, readableBy} =
    collectionDefinitions[name];
  const isBusinessData = !isUnaudited && !isAuditDetail && !isOwnerWritable;
  return isBusinessData && readableBy !== 'server' && name !== 'auditEntries';
});

interface Props {
  filter: AuditFilter;
  onChange: (values: AuditFilter) => void;
  onClose: () => void;
}

export function PersonSheet({filter, onChange, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const users = useRecords(STAFF_QUERY);
  return (
    <OptionSheet<AuditFilter['userId']>
      title={t('audit.person')}
      options={[
        {value: undefined, label: t('common.all')},
        {
          value: null,
          label: t('audit.system'),
          leading: <ActorAvatar name={null} />,
        },
        ...users.rows.map(({id, name, role}) => ({
          value: id,
          label: name,
          hint: t(`common.roles.${role}`),
          leading: <ActorAvatar name={name} />,
        })),
      ]}
      selectedValue={filter.userId}
      onSelect={userId => onChange({userId})}
      onClose={onClose}
      footer={<LoadMoreButton list={users} />}
    />
  );
}

export function KindSheet({filter, onChange, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const options = FILTERABLE_COLLECTIONS.map(value => ({
    value,
    label: getKindLabel(t, value),
  })).sort((left, right) => left.label.localeCompare(right.label));
  return (
    <Sheet title={t('audit.kind')} onClose={onClose}>
      <Row isWrapping>
        {[{value: undefined, label: t('common.all')}, ...options].map(
          ({value, label}) => (
            <FilterChip
              key={label}
              label={label}
              isSelected={value === filter.entity}
              onPress={() => {
                onClose();
                onChange({entity: value, entityId: undefined});
              }}
            />
          ),
        )}
      </Row>
    </Sheet>
  );
}

/** Offers the named records among the loaded `entries`. */
export function RecordSheet({
  filter,
  entries,
  onChange,
  onClose,
}: Props & {entries: RecordList<AuditEntry>}): ReactElement {
  const {t} = useTranslation();
  const newestEntries = entries.rows.filter(
    (entry, _index, rows) =>
      entry.entityLabel !== null &&
      entry === rows.find(({entityId}) => entityId === entry.entityId),
  );
  return (
    <OptionSheet<AuditFilter['entityId']>
      isTall
      title={t('audit.record')}
      options={[
        {value: undefined, label: t('common.all')},
        ...newestEntries.map(({entity, entityId, entityLabel}) => ({
          value: entityId,
          label: entityLabel ?? '',
          hint: getKindLabel(t, entity),
        })),
      ]}
      selectedValue={filter.entityId}
      onSelect={entityId =>
        onChange({
          entityId,
          entity:
            newestEntries.find(entry => entry.entityId === entityId)?.entity ??
            filter.entity,
        })
      }
      onClose={onClose}
      footer={<LoadMoreButton list={entries} />}
    />
  );
}
