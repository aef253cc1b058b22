import type {WorkflowStatus} from '@servitakt/domain';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@app/components/text';
import {getStatusAppearance} from '@app/features/workflow';
import {useTheme} from '@app/theme';
import {splitIntoRows} from './geometry';
import {useStyles} from './styles';

interface Props {
  statuses: WorkflowStatus[];
  currentStatusId: string;
  hoveredStatusId: string | undefined;
}

/** Offers every other status within the thumb's reach. Its layout must match `findDropTarget`. */
export function DropBar({
  statuses,
  currentStatusId,
  hoveredStatusId,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const allowedIds =
    statuses.find(({id}) => id === currentStatusId)?.allowedNext ?? [];

  function renderSlot(status: WorkflowStatus): ReactElement {
    const isAllowed = allowedIds.includes(status.id);
    const isActive = isAllowed && status.id === hoveredStatusId;
    const Icon = isAllowed ? getStatusAppearance(status).icon : Lock;
    const idleColor = isAllowed ? 'text' : 'secondaryText';
    const color = isActive ? 'onAccent' : idleColor;
    return (
      <View
        key={status.id}
        testID={`drop-target-${status.id}`}
        style={[
          styles.slot,
          !isAllowed && styles.lockedSlot,
          isActive && styles.activeSlot,
        ]}>
        <Icon size={18} color={colors[color]} />
        <Text
          variant="chip"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {status.name}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.dropBar}>
      {splitIntoRows(statuses.filter(({id}) => id !== currentStatusId)).map(
        (row, index) => (
          <View key={index} style={styles.slotRow}>
            {row.map(renderSlot)}
          </View>
        ),
      )}
    </View>
  );
}
