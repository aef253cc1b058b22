import {
  hasPermission,
  permissions,
  roleSchema,
  type Permission,
} from '@servitakt/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup} from '@app/components/list-row';
import {Text} from '@app/components/text';
import {useTheme} from '@app/theme';
import {useStyles} from './styles';

const ROLES = roleSchema.options;

/** The column headings, for the screen's header, where they stay visible while the table scrolls. */
export function PermissionTableHeadings(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View aria-hidden style={styles.headings}>
      {ROLES.map(role => (
        <Text
          key={role}
          variant="chip"
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.heading}>
          {t(`organisation.roleColumns.${role}`)}
        </Text>
      ))}
    </View>
  );
}

function PermissionRow({permission}: {permission: Permission}): ReactElement {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const {t} = useTranslation();
  // A permission without a text in permissions.json is a type error here.
  const description = t(`permissions.${permission}`);
  const roleNames = ROLES.filter(role => hasPermission(role, permission)).map(
    role => t(`common.roles.${role}`),
  );

  return (
    <View
      accessible
      aria-label={`${description}: ${roleNames.join(', ')}`}
      style={styles.row}>
      <Text variant="strong">{description}</Text>
      <View style={styles.cells}>
        {ROLES.map(role =>
          hasPermission(role, permission) ? (
            <View key={role} style={[styles.cell, styles.grantedCell]}>
              <Check size={16} strokeWidth={3} color={tones.success.text} />
            </View>
          ) : (
            <View key={role} style={styles.cell}>
              <Minus size={16} color={colors.secondaryText} />
            </View>
          ),
        )}
      </View>
    </View>
  );
}

export function PermissionTable(): ReactElement {
  return (
    <RowGroup>
      {permissions.map(permission => (
        <PermissionRow key={permission} permission={permission} />
      ))}
    </RowGroup>
  );
}
