import {getInitialStatus, type WorkflowStatus} from '@servitakt/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@app/components/chip';
import {IconTile} from '@app/components/icon-tile';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {useTheme} from '@app/theme';
import {getStatusAppearance} from '../../statusAppearance';
import {styles} from './styles';

interface Props {
  status: WorkflowStatus;
  statuses: WorkflowStatus[];
  onPress: () => void;
}

export function StatusRow({status, statuses, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const nextStatuses = statuses.filter(({id}) =>
    status.allowedNext.includes(id),
  );
  const traits = [
    status.id === getInitialStatus(statuses).id && t('workflow.initial'),
    status.pausesSla && t('workflow.pausedChip'),
    status.isClosed && t('workflow.closedChip'),
  ].filter(Boolean);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...getStatusAppearance(status)} />
      <View style={styles.texts}>
        <Row isWrapping style={styles.line}>
          <Text variant="strong" style={styles.name}>
            {status.name}
          </Text>
          {traits.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {traits.join(' · ')}
            </Text>
          )}
        </Row>
        <Row isWrapping style={styles.line}>
          <ArrowRight size={14} color={colors.secondaryText} />
          {nextStatuses.map(({id, name, color}) => (
            <Chip key={id} label={name} tone={color} />
          ))}
          {nextStatuses.length === 0 && (
            <Text variant="caption" color="secondaryText">
              {t('workflow.noTransitions')}
            </Text>
          )}
        </Row>
      </View>
    </Touchable>
  );
}
