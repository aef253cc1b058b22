import {useNavigation} from '@react-navigation/native';
import type {Ticket, TicketFilter, WorkflowStatus} from '@servitakt/domain';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Fab} from '@app/components/fab';
import {showToast} from '@app/components/toast-host/showToast';
import {useWorkflow} from '@app/features/workflow';
import {useNow} from '@app/hooks/useNow';
import {useDependencies} from '@app/providers/DependenciesContext';
import {useTicketCommands} from '../../hooks/useTicketCommands';
import {StatusSheet} from '../status-sheet';
import {BoardColumn} from './BoardColumn';
import {DropBar} from './DropBar';
import {
  COLUMN_GAP,
  findDropTarget,
  getColumnWidth,
  getScrollDirection,
  type BoardLayout,
  type Point,
} from './geometry';
import {LiftedCard} from './LiftedCard';
import {useStyles} from './styles';
import {useCardDrag} from './useCardDrag';
import {useColumnScroll} from './useColumnScroll';

interface Props {
  filter: TicketFilter;
  searchText: string;
}

export function Board({filter, searchText}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useDependencies();
  const {changeStatus} = useTicketCommands();
  const now = useNow();
  const statuses = useWorkflow().rows;
  const columns = statuses.filter(
    ({id}) => filter.statusId === undefined || filter.statusId === id,
  );

  const boardRef = useRef<View>(null);
  const {width} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const columnWidth = getColumnWidth(width);
  const {
    scrollViewRef,
    handleScroll,
    getScrollX,
    scrollToColumn,
    setEdgeDirection,
  } = useColumnScroll(columnWidth + COLUMN_GAP);
  const [hoveredStatus, setHoveredStatus] = useState<WorkflowStatus>();
  const [statusTicket, setStatusTicket] = useState<Ticket | null>(null);

  function getLayout({statusId}: Ticket): BoardLayout<WorkflowStatus> {
    return {
      width,
      height,
      scrollX: getScrollX(),
      columns,
      barTargets: statuses.filter(({id}) => id !== statusId),
    };
  }

  function trackPointer(ticket: Ticket, pointer: Point): void {
    const layout = getLayout(ticket);
    const status = findDropTarget(layout, pointer);
    if (status !== hoveredStatus && status?.id !== ticket.statusId)
      device.playHaptic('select');
    setHoveredStatus(status);
    setEdgeDirection(getScrollDirection(layout, pointer));
  }

  async function dropTicket(
    ticket: Ticket,
    pointer: Point | null,
  ): Promise<boolean> {
    setHoveredStatus(undefined);
    setEdgeDirection(0);
    const status = pointer && findDropTarget(getLayout(ticket), pointer);
    if (status && status.id !== ticket.statusId) {
      if (await changeStatus(ticket, status)) {
        showToast('success', t('tickets.movedTo', {status: status.name}));
        return true;
      }
      device.playHaptic('refuse');
    }
    scrollToColumn(columns.findIndex(({id}) => id === ticket.statusId));
    return false;
  }

  const {gesture, liftedCard, translation, registerPress} = useCardDrag<Ticket>(
    {
      onLift: () => device.playHaptic('lift'),
      onMove: trackPointer,
      onDrop: dropTicket,
    },
  );

  function measureCard(ticket: Ticket, card: View): void {
    boardRef.current?.measureInWindow((boardX, boardY) =>
      card.measureInWindow((x, y, cardWidth) =>
        registerPress({
          item: ticket,
          position: {x, y},
          width: cardWidth,
          boardOrigin: {x: boardX, y: boardY},
        }),
      ),
    );
  }

  return (
    <View
      ref={boardRef}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={styles.board}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.board}>
          <ScrollView
            ref={scrollViewRef}
            horizontal
            scrollEnabled={!liftedCard}
            showsHorizontalScrollIndicator={false}
            snapToInterval={columnWidth + COLUMN_GAP}
            decelerationRate="fast"
            scrollEventThrottle={32}
            onScroll={handleScroll}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.columns}>
            {columns.map(status => (
              <BoardColumn
                key={status.id}
                status={status}
                filter={filter}
                searchText={searchText}
                width={columnWidth}
                now={now}
                liftedTicket={liftedCard?.item}
                isHovered={status === hoveredStatus}
                onCardPressIn={measureCard}
                onChangeStatus={setStatusTicket}
              />
            ))}
          </ScrollView>
        </View>
      </GestureDetector>
      {liftedCard ? (
        <>
          <LiftedCard card={liftedCard} translation={translation} now={now} />
          <DropBar
            statuses={statuses}
            currentStatusId={liftedCard.item.statusId}
            hoveredStatusId={hoveredStatus?.id}
          />
        </>
      ) : (
        <Fab
          label={t('tickets.new')}
          onPress={() => navigation.navigate('TicketCreate')}
        />
      )}
      {statusTicket && (
        <StatusSheet
          ticket={statusTicket}
          onClose={() => setStatusTicket(null)}
        />
      )}
    </View>
  );
}
