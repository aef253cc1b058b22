import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {useDependencies} from '@app/providers/DependenciesContext';
import {space, useTheme} from '@app/theme';
import {Card} from '../card';
import {MoveSheet} from './MoveSheet';
import {styles} from './styles';

const DRAG_ACTIVATION_DELAY_MS = 150;

interface Props<Row> {
  rows: Row[];
  /** Names the row for screen readers and in the move menu. */
  getLabel: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  onReorder: (rows: Row[]) => void;
  /** The enclosing `ScrollBody`, from `useAnimatedRef`. It scrolls while a row is near its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

/** Cards that are reordered by dragging their handle. A tap on the handle opens a menu instead. */
export function SortableList<Row extends {id: string}>({
  rows,
  getLabel,
  renderRow,
  onReorder,
  scrollRef,
}: Props<Row>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device} = useDependencies();
  const [menuRowId, setMenuRowId] = useState<string | null>(null);
  const menuRow = rows.find(({id}) => id === menuRowId);

  function moveRow(row: Row, toIndex: number): void {
    const reordered = rows.filter(({id}) => id !== row.id);
    reordered.splice(toIndex, 0, row);
    onReorder(reordered);
  }

  return (
    <>
      <Sortable.Grid
        data={rows}
        customHandle
        rowGap={space.xs}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={0.75}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        scrollableRef={scrollRef}
        onDragStart={() => device.playHaptic('lift')}
        onOrderChange={() => device.playHaptic('select')}
        onDragEnd={({data, fromIndex, toIndex}) => {
          if (fromIndex !== toIndex) onReorder(data);
        }}
        renderItem={({item}) => (
          <Card style={styles.card}>
            <View style={styles.content}>{renderRow(item)}</View>
            <Sortable.Handle>
              <Sortable.Touchable onTap={() => setMenuRowId(item.id)}>
                <View
                  accessible
                  role="button"
                  aria-label={t('common.moveRow', {name: getLabel(item)})}
                  accessibilityActions={[{name: 'activate'}]}
                  onAccessibilityAction={() => setMenuRowId(item.id)}
                  style={styles.handle}>
                  <GripVertical size={20} color={colors.secondaryText} />
                </View>
              </Sortable.Touchable>
            </Sortable.Handle>
          </Card>
        )}
      />
      {menuRow && (
        <MoveSheet
          title={getLabel(menuRow)}
          index={rows.indexOf(menuRow)}
          rowCount={rows.length}
          onMove={toIndex => moveRow(menuRow, toIndex)}
          onClose={() => setMenuRowId(null)}
        />
      )}
    </>
  );
}
