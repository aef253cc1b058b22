import {useNavigation} from '@react-navigation/native';
import {sortByUrgency} from '@servitakt/domain';
import Coffee from 'lucide-react-native/icons/coffee';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@app/components/card';
import {EmptyState} from '@app/components/empty-state';
import {Fab} from '@app/components/fab';
import {Section} from '@app/components/section';
import {SyncStrip} from '@app/components/sync-strip';
import {TrialCard} from '@app/features/plans';
import {buildAssignedTicketsQuery, TicketList} from '@app/features/tickets';
import {useNow} from '@app/hooks/useNow';
import {useToggle} from '@app/hooks/useToggle';
import {useCurrentUser} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {HomeHeader} from '../components/home-header';
import {QuickActionSheet} from '../components/quick-action-sheet';
import {SetupChecklist} from '../components/setup-checklist';
import {styles} from './Home.styles';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tickets = useRecords(buildAssignedTicketsQuery(useCurrentUser().id));
  const now = useNow();
  const quickActions = useToggle();

  return (
    <View style={styles.screen}>
      <HomeHeader />
      <SyncStrip />
      <TicketList
        tickets={{...tickets, rows: sortByUrgency(tickets.rows, now)}}
        header={
          <>
            <TrialCard />
            <SetupChecklist />
            <Section
              title={t('home.upNext')}
              action={{
                label: t('home.allTickets'),
                onPress: () =>
                  navigation.navigate('Tabs', {
                    screen: 'Tickets',
                    params: {preset: 'open'},
                  }),
              }}
            />
          </>
        }
        empty={
          <Card>
            <EmptyState
              isCompact
              icon={Coffee}
              title={t('home.emptyTitle')}
              hint={t('home.emptyHint')}
            />
          </Card>
        }
      />
      <Fab label={t('home.quickActions')} onPress={quickActions.open} />
      {quickActions.isOpen && <QuickActionSheet onClose={quickActions.close} />}
    </View>
  );
}
