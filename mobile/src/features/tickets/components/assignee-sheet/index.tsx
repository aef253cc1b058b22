import {canChangeAssignee, isAssignable, type User} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Notice} from '@app/components/notice';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {useActiveUsers} from '@app/features/organisation';
import {useCurrentUser, usePermission} from '@app/providers/AccountContext';

interface Props {
  selectedId: string | null;
  /** The stored assignee, who decides which changes the user may make. */
  savedId: string | null;
  /** The department of the ticket's customer. */
  departmentId: string;
  onSelect: (assignee: User | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({
  selectedId,
  savedId,
  departmentId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  const canAssign = usePermission('assignTickets');
  const users = useActiveUsers();
  const options = [
    {
      value: null,
      label: t('tickets.unassigned'),
      leading: <Avatar name={null} size={38} />,
    },
    ...users.rows
      .filter(user => isAssignable(user, departmentId))
      .map(({id, name, role}) => ({
        value: id,
        label: name,
        hint: t(`common.roles.${role}`),
        leading: <Avatar name={name} size={38} />,
      })),
  ];

  return (
    <OptionSheet
      title={t('tickets.assignee')}
      header={
        !canAssign && <Notice tone="info" message={t('tickets.assignLimit')} />
      }
      options={options.filter(({value}) =>
        canChangeAssignee(currentUser, savedId, value),
      )}
      footer={<LoadMoreButton list={users} />}
      selectedValue={selectedId}
      onSelect={userId =>
        onSelect(users.rows.find(({id}) => id === userId) ?? null)
      }
      onClose={onClose}
    />
  );
}
