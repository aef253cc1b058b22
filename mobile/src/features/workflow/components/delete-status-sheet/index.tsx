import {
  buildQuery,
  findWorkflowFailure,
  removeStatus,
  ticketQueries,
  type WorkflowStatus,
} from '@servitakt/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {useLeaveForm} from '@app/components/form-screen/useLeaveForm';
import {IconTile} from '@app/components/icon-tile';
import {ListRow} from '@app/components/list-row';
import {Notice} from '@app/components/notice';
import {Sheet} from '@app/components/sheet';
import {Text} from '@app/components/text';
import {describeFailure} from '@app/i18n/describeFailure';
import {formatCount, useOnlineCommand, useTotals} from '@app/sync';
import {useTheme} from '@app/theme';
import {useWorkflow} from '../../hooks/useWorkflow';
import {getStatusAppearance} from '../../statusAppearance';

interface Props {
  status: WorkflowStatus;
  onClose: () => void;
}

export function DeleteStatusSheet({status, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const runCommand = useOnlineCommand();
  const leaveForm = useLeaveForm();
  const statuses = useWorkflow().rows;
  const tickets = useTotals(
    buildQuery(ticketQueries.tickets, {equals: {statusId: status.id}}),
  );
  const [targetStatusId, setTargetStatusId] = useState<string | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const failure =
    targetStatusId &&
    findWorkflowFailure(
      removeStatus(statuses, status.id, targetStatusId),
      status,
    );

  async function deleteStatus(): Promise<void> {
    if (!targetStatusId) return;
    setIsDeleting(true);
    const payload = {id: status.id, targetStatusId};
    if (await runCommand('deleteWorkflowStatus', payload)) leaveForm();
    setIsDeleting(false);
  }

  return (
    <Sheet
      title={t('workflow.deleteTitle', {name: status.name})}
      subtitle={t('workflow.ticketCount', {total: formatCount(tickets)})}
      onClose={onClose}>
      <Text color="secondaryText">{t('workflow.deleteMessage')}</Text>
      <View>
        {statuses
          .filter(({id}) => id !== status.id)
          .map(target => (
            <ListRow
              key={target.id}
              title={target.name}
              leading={<IconTile {...getStatusAppearance(target)} />}
              isSelected={target.id === targetStatusId}
              trailing={
                target.id === targetStatusId ? (
                  <CircleCheck size={22} color={colors.accentText} />
                ) : (
                  <Circle size={22} color={colors.strongBorder} />
                )
              }
              onPress={() => setTargetStatusId(target.id)}
            />
          ))}
      </View>
      {failure ? (
        <Notice tone="danger" message={describeFailure(t, failure)} />
      ) : null}
      <Button
        label={t('workflow.deleteAndMove')}
        variant="danger"
        isBusy={isDeleting}
        isDisabled={!targetStatusId || Boolean(failure)}
        onPress={() => void deleteStatus()}
      />
    </Sheet>
  );
}
