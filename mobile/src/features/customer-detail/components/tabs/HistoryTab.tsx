import {useNavigation} from '@react-navigation/native';
import type {Customer, CustomerEvent} from '@servitakt/domain';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@app/components/empty-state';
import {IconTile} from '@app/components/icon-tile';
import {ListRow, RowGroup} from '@app/components/list-row';
import {LoadState} from '@app/components/load-state';
import {LoadMoreButton} from '@app/components/load-state/LoadMoreButton';
import {Text} from '@app/components/text';
import {useNow} from '@app/hooks/useNow';
import {useFormat} from '@app/i18n/useFormat';
import {useRecords} from '@app/sync';
import {groupByPeriod} from '../../groupByPeriod';
import {presentEvent} from '../../presentEvent';
import {buildHistoryQuery} from '../../queries';
import {styles} from './styles';

function EventRow({
  event,
  timeLabel,
}: {
  event: CustomerEvent;
  timeLabel: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {icon, tone, captions, openAction} = presentEvent(t, event);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={event.title}
      subtitle={captions.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="caption" color="secondaryText">
          {timeLabel}
        </Text>
      }
      onPress={() => navigation.dispatch(openAction)}
    />
  );
}

export function HistoryTab({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatTimestamp} = useFormat();
  const now = useNow();
  const events = useRecords(buildHistoryQuery(customer.id));

  if (events.rows.length === 0)
    return (
      <LoadState
        isCompact
        state={events}
        empty={
          <EmptyState
            isCompact
            icon={Clock}
            title={t('customers.noHistoryTitle')}
            hint={t('customers.noHistoryHint')}
          />
        }
      />
    );
  return (
    <>
      {groupByPeriod(events.rows, now).map(({period, latestAt, rows}) => (
        <View key={latestAt} style={styles.group}>
          <Text variant="caption" color="secondaryText" role="heading">
            {period === 'month'
              ? formatDate(latestAt, 'month')
              : t(`customers.periods.${period}`)}
          </Text>
          <RowGroup>
            {rows.map(event => (
              <EventRow
                key={event.id}
                event={event}
                timeLabel={
                  period === 'today'
                    ? formatTimestamp(event.createdAt, now)
                    : formatDate(event.createdAt, 'shortDate')
                }
              />
            ))}
          </RowGroup>
        </View>
      ))}
      <LoadMoreButton list={events} />
    </>
  );
}
