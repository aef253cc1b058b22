import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DevicePermission} from '@app/device/device';
import {useDevicePermission} from '@app/hooks/useDevicePermission';
import {Button} from '../button';
import {Card} from '../card';
import {IconTile} from '../icon-tile';
import {Row} from '../row';
import {Text} from '../text';
import {styles} from './styles';

/** Asks for a device permission, or links to the system settings after a denial. Renders nothing once granted. */
export function PermissionCard({
  permission,
  icon,
}: {
  permission: DevicePermission;
  icon: LucideIcon;
}): ReactElement | null {
  const {t} = useTranslation();
  const {status, requestAccess} = useDevicePermission(permission);
  if (status === undefined || status === 'granted') return null;
  return (
    <Card style={styles.card}>
      <Row style={styles.card}>
        <IconTile icon={icon} tone={status === 'denied' ? 'warning' : 'info'} />
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {t(`devicePermissions.${permission}.${status}`)}
        </Text>
      </Row>
      <Button
        label={t(`devicePermissions.actions.${status}`)}
        variant="secondary"
        onPress={() => void requestAccess()}
      />
    </Card>
  );
}
