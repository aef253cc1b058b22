import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@app/components/empty-state';
import {ListRow, RowGroup} from '@app/components/list-row';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import {Text} from '@app/components/text';
import {
  buildAssignedTicketsQuery,
  getTicketCaption,
} from '@app/features/tickets';
import {useFormat} from '@app/i18n/useFormat';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecords, useTotals} from '@app/sync';
import {WorkloadCard} from '../components/workload-card';

/** The estimated effort of the user's open tickets, against their weekly capacity. */
export function TimeScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = buildAssignedTicketsQuery(user.id);
  const tickets = useRecords(query);
  const totals = useTotals(query);

  return (
    <Screen isTab title={t('navigation.time')}>
      <PagedList
        list={tickets}
        header={
          <>
            {totals && (
              <WorkloadCard
                openMinutes={totals.sum}
                capacityMinutes={Math.round(user.weeklyCapacityH * 60)}
              />
            )}
            <Section title={t('time.byTicket')} />
          </>
        }
        renderRow={ticket => (
          <RowGroup>
            <ListRow
              title={ticket.title}
              subtitle={getTicketCaption(t, ticket)}
              trailing={
                <Text variant="strong">
                  {formatDuration(ticket.estimatedMinutes)}
                </Text>
              }
              onPress={() =>
                navigation.navigate('TicketDetail', {ticketId: ticket.id})
              }
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon={Timer}
            title={t('time.emptyTitle')}
            hint={t('time.emptyHint')}
            action={{
              label: t('time.findWork'),
              onPress: () =>
                navigation.navigate('Tabs', {
                  screen: 'Tickets',
                  params: {preset: 'unassigned'},
                }),
            }}
          />
        }
      />
    </Screen>
  );
}
