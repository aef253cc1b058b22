import type {Contact, PortalAccess} from '@servitakt/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@app/components/button';
import {Card} from '@app/components/card';
import {Chip} from '@app/components/chip';
import {IconTile} from '@app/components/icon-tile';
import {Row} from '@app/components/row';
import {ConfirmSheet} from '@app/components/sheet/ConfirmSheet';
import {Text} from '@app/components/text';
import {useConfirmedCommand} from '@app/features/organisation';
import {useNow} from '@app/hooks/useNow';
import {useToggle} from '@app/hooks/useToggle';
import {usePermission} from '@app/providers/AccountContext';
import {useRecord} from '@app/sync';
import {styles} from './styles';

const TONE_BY_STATUS = {
  inactive: 'neutral',
  invited: 'info',
  expired: 'warning',
  active: 'success',
} as const;

function getDisplayedStatus(
  access: PortalAccess | null,
  now: number,
): keyof typeof TONE_BY_STATUS {
  if (!access) return 'inactive';
  const {invitationExpiresAt, accessStatus} = access;
  return invitationExpiresAt !== null && now >= invitationExpiresAt
    ? 'expired'
    : accessStatus;
}

interface Props {
  contact: Contact;
  /** The contact or its customer is archived. */
  isArchived: boolean;
}

/** Shows staff whether a contact uses the portal, and invites or revokes. */
export function PortalAccessCard({
  contact,
  isArchived,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const canManage = usePermission('managePortalAccess');
  const runCommand = useConfirmedCommand();
  const revocation = useToggle();
  const {record: access, status: loadStatus} = useRecord(
    'portalAccesses',
    contact.id,
  );
  const status = getDisplayedStatus(access, useNow());
  if (loadStatus !== 'ready' || isArchived) return null;

  const payload = {contactId: contact.id};
  const hasAccess = status !== 'inactive';
  const hint = t(
    contact.email ? 'portal.accessHint' : 'failures.rules.contactHasNoEmail',
  );
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <IconTile icon={Smartphone} tone="info" />
        <View style={styles.texts}>
          <Row isWrapping>
            <Text variant="strong">{t('common.roles.portal')}</Text>
            <Chip
              label={t(`portal.accessStatuses.${status}`)}
              tone={TONE_BY_STATUS[status]}
            />
          </Row>
          <Text variant="caption" color="secondaryText">
            {hasAccess ? access?.email : hint}
          </Text>
        </View>
      </Row>
      {canManage && contact.email && status !== 'active' && (
        <Button
          label={t(hasAccess ? 'portal.inviteAgain' : 'portal.invite')}
          variant="secondary"
          onPress={() =>
            void runCommand(
              'inviteToPortal',
              payload,
              t('portal.invited', {email: contact.email}),
            )
          }
        />
      )}
      {canManage && hasAccess && (
        <Button
          label={t('portal.revoke')}
          variant="danger"
          onPress={revocation.open}
        />
      )}
      {revocation.isOpen && (
        <ConfirmSheet
          title={t('portal.revokeTitle')}
          message={t('portal.revokeMessage', {name: contact.name})}
          confirmLabel={t('portal.revoke')}
          onConfirm={() =>
            void runCommand('revokePortalAccess', payload, t('portal.revoked'))
          }
          onClose={revocation.close}
        />
      )}
    </Card>
  );
}
