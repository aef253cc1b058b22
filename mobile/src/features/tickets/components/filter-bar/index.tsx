import {hasPermission, type TicketFilter} from '@servitakt/domain';
import Asterisk from 'lucide-react-native/icons/asterisk';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {FilterChip, FilterChipRow} from '@app/components/filter-chips';
import {IconTile} from '@app/components/icon-tile';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {CustomerPickerSheet} from '@app/features/customers';
import {useActiveUsers} from '@app/features/organisation';
import {SavedFilterChips} from '@app/features/triage';
import {getStatusAppearance, useWorkflow} from '@app/features/workflow';
import {formatCount, useTotals} from '@app/sync';
import {
  FILTER_FIELDS,
  useFilterLabels,
  type FilterField,
} from '../../hooks/useFilterLabels';
import {buildTicketsQuery} from '../../queries';
import {getEffectiveFilter, OPEN_FILTER} from '../../ticketFilter';
import {PrioritySheet} from '../priority-sheet';
import {NoCustomerChip} from './NoCustomerChip';

interface Props {
  filter: TicketFilter;
  /** Shows the chip that switches between open and all tickets. */
  hasOpenChip: boolean;
  onChange: (filter: TicketFilter) => void;
}

export function FilterBar({
  filter,
  hasOpenChip,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const labels = useFilterLabels(filter);
  const statuses = useWorkflow().rows;
  const users = useActiveUsers();
  const [openField, setOpenField] = useState<FilterField | null>(null);
  const isOpenChipShown =
    hasOpenChip && filter.statusId === undefined && !filter.isSpam;
  const totals = useTotals(
    isOpenChipShown ? buildTicketsQuery(getEffectiveFilter(filter, '')) : null,
  );

  const closeSheet = (): void => setOpenField(null);
  const anyOption = {
    value: undefined,
    label: t('common.all'),
    leading: <IconTile icon={Asterisk} tone="neutral" />,
  };
  const isOpenOnly = filter.isClosed === false;

  return (
    <>
      <FilterChipRow>
        {isOpenChipShown && (
          <FilterChip
            isSelected
            label={`${t(isOpenOnly ? 'tickets.open' : 'common.all')} ${formatCount(totals)}`}
            onPress={() =>
              onChange({...filter, isClosed: isOpenOnly ? undefined : false})
            }
          />
        )}
        <SavedFilterChips
          filter={filter}
          suggestedName={Object.values(labels).filter(Boolean).join(' · ')}
          onChange={onChange}
          onClear={() => onChange(OPEN_FILTER)}
        />
        <NoCustomerChip filter={filter} onChange={onChange} />
        {FILTER_FIELDS.map(field => (
          <FilterChip
            key={field}
            hasMenu
            label={labels[field] ?? t(`records.fields.${field}`)}
            isSelected={filter[field] !== undefined}
            onPress={() => setOpenField(field)}
          />
        ))}
        <FilterChip
          icon={CalendarClock}
          label={t('triage.followUp')}
          isSelected={filter.hasFollowUp === true}
          onPress={() =>
            onChange({
              ...filter,
              hasFollowUp: filter.hasFollowUp ? undefined : true,
            })
          }
        />
        <FilterChip
          icon={Ban}
          label={t('triage.spam')}
          isSelected={filter.isSpam === true}
          onPress={() =>
            onChange({...filter, isSpam: filter.isSpam ? undefined : true})
          }
        />
      </FilterChipRow>
      {openField === 'statusId' && (
        <OptionSheet
          title={t('records.fields.statusId')}
          options={[
            anyOption,
            ...statuses.map(status => ({
              value: status.id,
              label: status.name,
              leading: <IconTile {...getStatusAppearance(status)} />,
            })),
          ]}
          selectedValue={filter.statusId}
          onSelect={statusId => onChange({...filter, statusId})}
          onClose={closeSheet}
        />
      )}
      {openField === 'priority' && (
        <PrioritySheet
          selected={filter.priority}
          extraOptions={[anyOption]}
          onSelect={priority => onChange({...filter, priority})}
          onClose={closeSheet}
        />
      )}
      {openField === 'assigneeId' && (
        <OptionSheet
          title={t('tickets.assignee')}
          options={[
            anyOption,
            {
              value: null,
              label: t('tickets.unassigned'),
              leading: <Avatar name={null} size={38} />,
            },
            ...users.rows
              .filter(({role}) => hasPermission(role, 'workTickets'))
              .map(({id, name}) => ({
                value: id,
                label: name,
                leading: <Avatar name={name} size={38} />,
              })),
          ]}
          footer={<LoadMoreButton list={users} />}
          selectedValue={filter.assigneeId}
          onSelect={assigneeId => onChange({...filter, assigneeId})}
          onClose={closeSheet}
        />
      )}
      {openField === 'customerId' && (
        <CustomerPickerSheet
          extraOptions={[
            anyOption,
            {
              value: null,
              label: t('tickets.noCustomer'),
              leading: <Avatar name={null} size={38} />,
            },
          ]}
          selectedId={filter.customerId}
          onSelect={customerId => onChange({...filter, customerId})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
