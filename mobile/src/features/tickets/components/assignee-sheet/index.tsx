import {canChangeAssignee, isAssignable, type User} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Notice} from '@app/components/notice';
import {OptionSheet} from '@app/components/sheet/OptionSheet';
import {DispatchIcon} from '@app/features/dispatch';
import {useActiveUsers} from '@app/features/organisation';
import {useMissingPlan} from '@app/features/plans';
import {useCurrentUser, usePermission} from '@app/providers/AccountContext';
import {showPlanPrompt} from '@app/store/planPrompt.store';

/** No user id has this form. */
const AUTOMATIC = '@automatic';

interface Props {
  /** Undefined marks no option. */
  selectedId: string | null | undefined;
  isAutomaticSelected?: boolean;
  /** The stored assignee, who decides which changes the user may make. */
  savedId: string | null;
  /** The department of the ticket's customer. */
  departmentId: string;
  onSelect: (assignee: User | null) => void;
  /** Adds the option for automatic dispatch. */
  onSelectAutomatic?: () => void;
  onClose: () => void;
}

export function AssigneeSheet({
  selectedId,
  isAutomaticSelected = false,
  savedId,
  departmentId,
  onSelect,
  onSelectAutomatic,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  const canAssign = usePermission('assignTickets');
  const users = useActiveUsers();
  const missingPlan = useMissingPlan('dispatch');
  const options = [
    {
      value: AUTOMATIC,
      label: t('dispatch.automatic'),
      hint: missingPlan
        ? t('plans.lockedTitle', {plan: t(`common.plans.${missingPlan}`)})
        : t('dispatch.automaticHint'),
      leading: <DispatchIcon isLocked={missingPlan !== null} size={38} />,
    },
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

  function selectOption(value: string | null): void {
    if (value !== AUTOMATIC)
      onSelect(users.rows.find(({id}) => id === value) ?? null);
    else if (missingPlan)
      showPlanPrompt({kind: 'planRequired', plan: missingPlan});
    else onSelectAutomatic?.();
  }

  return (
    <OptionSheet
      title={t('tickets.assignee')}
      header={
        !canAssign && <Notice tone="info" message={t('tickets.assignLimit')} />
      }
      options={options.filter(
        ({value}) =>
          (value !== AUTOMATIC || onSelectAutomatic) &&
          canChangeAssignee(
            currentUser,
            savedId,
            value === AUTOMATIC ? null : value,
          ),
      )}
      footer={<LoadMoreButton list={users} />}
      selectedValue={isAutomaticSelected ? AUTOMATIC : selectedId}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
