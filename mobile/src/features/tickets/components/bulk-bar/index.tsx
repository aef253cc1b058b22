import {canTakeStatus, NO_DEPARTMENT, type Ticket} from '@servitakt/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {IconTile} from '@app/components/icon-tile';
import {Row} from '@app/components/row';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {Text} from '@app/components/text';
import {getStatusAppearance, useWorkflow} from '@app/features/workflow';
import {useBulkCommands} from '../../hooks/useBulkCommands';
import type {TicketSelection} from '../../hooks/useTicketSelection';
import {AssigneeSheet} from '../assignee-sheet';
import {useStyles} from './styles';

interface Props {
  /** The rows of the list. A selected ticket that has left it is ignored. */
  tickets: Ticket[];
  selection: TicketSelection;
}

/** The actions of the selection mode. Tickets that an action leaves unchanged stay selected. */
export function BulkBar({
  tickets,
  selection: {selectedIds, setSelectedIds},
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const statuses = useWorkflow().rows;
  const selected = tickets.filter(({id}) => selectedIds?.includes(id));
  const {changeStatuses, changeAssignees} = useBulkCommands(selected);
  const [openSheet, setOpenSheet] = useState<'status' | 'assignee' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const total = selected.length;
  const isAllSelected = total > 0 && total === tickets.length;

  function keepSelected(unchanged: Ticket[]): void {
    setSelectedIds(unchanged.length > 0 ? unchanged.map(({id}) => id) : null);
  }

  return (
    <View style={styles.bar}>
      <Row>
        <Text variant="strong" aria-live="polite" style={styles.fill}>
          {t('triage.selectedCount', {total})}
        </Text>
        <Button
          variant="link"
          label={t(isAllSelected ? 'triage.selectNone' : 'triage.selectAll')}
          onPress={() =>
            setSelectedIds(isAllSelected ? [] : tickets.map(({id}) => id))
          }
        />
      </Row>
      <Row>
        <Button
          label={t('tickets.assign')}
          icon={UserRoundPlus}
          isDisabled={total === 0}
          onPress={() => setOpenSheet('assignee')}
          style={styles.fill}
        />
        <Button
          label={t('records.fields.statusId')}
          icon={ArrowRightLeft}
          isDisabled={total === 0}
          onPress={() => setOpenSheet('status')}
          style={styles.fill}
        />
      </Row>
      {openSheet === 'status' && (
        <OptionSheet
          title={t('tickets.changeStatus')}
          subtitle={t('triage.selectedCount', {total})}
          options={statuses.map(status => {
            const eligible = selected.filter(ticket =>
              canTakeStatus(ticket, status, statuses),
            ).length;
            return {
              value: status.id,
              label: status.name,
              hint:
                eligible < total
                  ? t('triage.eligibleCount', {eligible, total})
                  : null,
              isDisabled: eligible === 0,
              leading: <IconTile {...getStatusAppearance(status)} />,
            };
          })}
          onSelect={statusId => {
            const status = statuses.find(({id}) => id === statusId);
            if (status) void changeStatuses(status).then(keepSelected);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assignee' && (
        <AssigneeSheet
          selectedId={undefined}
          savedId={null}
          departmentId={NO_DEPARTMENT}
          onSelect={assignee =>
            void changeAssignees(assignee).then(keepSelected)
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
