import {isAssignable, NO_DEPARTMENT, type User} from '@servitakt/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {Button} from '@app/components/button';
import {PickerField} from '@app/components/field/PickerField';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Sheet} from '@app/components/sheet';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {Text} from '@app/components/text';
import {useActiveUsers} from '../../hooks/useActiveUsers';
import {useConfirmedCommand} from '../../hooks/useConfirmedCommand';

interface Props {
  user: User;
  hasOpenTickets: boolean;
  onClose: () => void;
}

export function DeactivateSheet({
  user,
  hasOpenTickets,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const runCommand = useConfirmedCommand();
  const users = useActiveUsers();
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const candidates = users.rows.filter(
    candidate =>
      candidate.id !== user.id && isAssignable(candidate, NO_DEPARTMENT),
  );

  async function deactivateUser(): Promise<void> {
    setIsBusy(true);
    const isAccepted = await runCommand(
      'deactivateUser',
      {id: user.id, successorId},
      t('organisation.userDeactivated', {name: user.name}),
    );
    setIsBusy(false);
    if (isAccepted) onClose();
  }

  return (
    <Sheet
      title={t('organisation.deactivateTitle', {name: user.name})}
      onClose={onClose}>
      <Text color="secondaryText">{t('organisation.deactivateMessage')}</Text>
      {hasOpenTickets && (
        <PickerField
          label={t('records.fields.successorId')}
          value={candidates.find(({id}) => id === successorId)?.name}
          placeholder={t('organisation.noSuccessor')}
          hint={t('organisation.successorHint')}
          renderSheet={close => (
            <OptionSheet
              title={t('records.fields.successorId')}
              options={[
                {
                  value: null,
                  label: t('organisation.noSuccessor'),
                  leading: <Avatar name={null} size={38} />,
                },
                ...candidates.map(({id, name, role}) => ({
                  value: id,
                  label: name,
                  hint: t(`common.roles.${role}`),
                  leading: <Avatar name={name} size={38} />,
                })),
              ]}
              footer={<LoadMoreButton list={users} />}
              selectedValue={successorId}
              onSelect={setSuccessorId}
              onClose={close}
            />
          )}
        />
      )}
      <Button
        label={t('organisation.deactivate')}
        variant="danger"
        isBusy={isBusy}
        onPress={() => void deactivateUser()}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
