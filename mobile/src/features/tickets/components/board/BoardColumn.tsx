import type {Ticket, TicketFilter, WorkflowStatus} from '@servitakt/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PagedList} from '@app/components/paged-list';
import {Row} from '@app/components/row';
import {Text} from '@app/components/text';
import {formatCount, useTotals} from '@app/sync';
import {useTheme} from '@app/theme';
import {useTickets} from '../../hooks/useTickets';
import {buildTicketsQuery} from '../../queries';
import {BoardCard} from './BoardCard';
import {useStyles} from './styles';

/** The four default columns together read fewer than 100 documents. */
const COLUMN_PAGE_SIZE = 20;

interface Props {
  status: WorkflowStatus;
  filter: TicketFilter;
  searchText: string;
  width: number;
  now: number;
  liftedTicket: Ticket | undefined;
  isHovered: boolean;
  onCardPressIn: (ticket: Ticket, card: View) => void;
  onChangeStatus: (ticket: Ticket) => void;
}

export function BoardColumn({
  status,
  filter,
  searchText,
  width,
  now,
  liftedTicket,
  isHovered,
  onCardPressIn,
  onChangeStatus,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {tones} = useTheme();
  const columnFilter = {...filter, isClosed: undefined, statusId: status.id};
  const tickets = useTickets(columnFilter, searchText, COLUMN_PAGE_SIZE);
  const totals = useTotals(
    searchText ? null : buildTicketsQuery(columnFilter, COLUMN_PAGE_SIZE),
  );

  return (
    <View
      testID={`column-${status.id}`}
      style={[
        styles.column,
        {width},
        isHovered &&
          status.id !== liftedTicket?.statusId &&
          styles.hoveredColumn,
      ]}>
      <Row style={styles.columnHeader}>
        <View
          style={[styles.dot, {backgroundColor: tones[status.color].solid}]}
        />
        <Text
          variant="strong"
          role="heading"
          numberOfLines={1}
          style={styles.columnTitle}>
          {status.name}
        </Text>
        {totals && (
          <Text variant="caption" color="secondaryText">
            {formatCount(totals)}
          </Text>
        )}
      </Row>
      <PagedList
        isCompact
        list={tickets}
        isScrollEnabled={!liftedTicket}
        contentStyle={styles.columnContent}
        renderRow={ticket => (
          <BoardCard
            ticket={ticket}
            now={now}
            isLifted={ticket.id === liftedTicket?.id}
            onPressIn={onCardPressIn}
            onChangeStatus={onChangeStatus}
          />
        )}
        empty={
          <View style={[styles.outline, styles.emptyColumn]}>
            <Text variant="caption" color="secondaryText">
              {t('tickets.emptyColumn')}
            </Text>
          </View>
        }
      />
    </View>
  );
}
