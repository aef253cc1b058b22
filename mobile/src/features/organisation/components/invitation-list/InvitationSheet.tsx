import {isInvitationExpired, type Invitation} from '@servitakt/domain';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@app/components/button';
import {RowGroup, ValueRow} from '@app/components/list-row';
import {Sheet} from '@app/components/sheet';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {useNow} from '@app/hooks/useNow';
import {useToggle} from '@app/hooks/useToggle';
import {useFormat} from '@app/i18n/useFormat';
import {useConfirmedCommand} from '../../hooks/useConfirmedCommand';
import {useDepartments} from '../../hooks/useDepartments';

interface Props {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({invitation, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {getDepartmentName} = useDepartments();
  const runCommand = useConfirmedCommand();
  const withdrawal = useToggle();
  const isExpired = isInvitationExpired(invitation, useNow());
  const {id, name, email, role, departmentId, expiresAt} = invitation;

  if (withdrawal.isOpen) {
    return (
      <ConfirmSheet
        title={t('organisation.withdrawTitle')}
        message={t('organisation.withdrawMessage', {name})}
        confirmLabel={t('organisation.withdraw')}
        onConfirm={() =>
          void runCommand(
            'withdrawInvitation',
            {id},
            t('organisation.withdrawn'),
          )
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} subtitle={email} onClose={onClose}>
      <RowGroup>
        <ValueRow label={t('records.fields.role')}>
          {t(`common.roles.${role}`)}
        </ValueRow>
        <ValueRow label={t('records.fields.departmentId')}>
          {getDepartmentName(departmentId) ?? t('organisation.noDepartment')}
        </ValueRow>
        <ValueRow
          label={t(
            isExpired ? 'organisation.expired' : 'organisation.validUntil',
          )}>
          {formatDateTime(expiresAt)}
        </ValueRow>
      </RowGroup>
      <Button
        label={t('organisation.resend')}
        icon={Send}
        onPress={() => {
          onClose();
          void runCommand(
            'resendInvitation',
            {id},
            t('organisation.invitationSent', {email}),
          );
        }}
      />
      <Button
        label={t('organisation.withdraw')}
        variant="danger"
        onPress={withdrawal.open}
      />
    </Sheet>
  );
}
