import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@app/components/avatar';
import {ListRow, RowGroup} from '@app/components/list-row';
import {Screen, ScrollBody} from '@app/components/screen';
import {Section} from '@app/components/section';
import {Tile, TileGrid} from '@app/components/tile-grid';
import {OPEN_CALLBACKS_QUERY} from '@app/features/callbacks';
import {ALL_CUSTOMERS_QUERY} from '@app/features/customers';
import {ModuleTile} from '@app/features/plans';
import {OPEN_TICKETS_QUERY} from '@app/features/tickets';
import {useAccount, usePermission} from '@app/providers/AccountContext';
import {formatCount, useQueueEntries, useTotals} from '@app/sync';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, tenant} = useAccount();
  const canReadAuditLog = usePermission('readAuditLog');
  const openTickets = useTotals(OPEN_TICKETS_QUERY);
  const openCallbacks = useTotals(OPEN_CALLBACKS_QUERY);
  const customers = useTotals(ALL_CUSTOMERS_QUERY);
  const unsentCount = useQueueEntries().length;

  return (
    <Screen isTab title={t('navigation.more')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.name} size={48} />}
            title={user.name}
            subtitle={`${t(`common.roles.${user.role}`)} · ${tenant.name}`}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        <Section title={t('more.work')}>
          <TileGrid>
            <Tile
              icon={Ticket}
              tone="info"
              label={t('navigation.tickets')}
              caption={t('more.openCount', {total: formatCount(openTickets)})}
              onPress={() => navigation.navigate('Tabs', {screen: 'Tickets'})}
            />
            <Tile
              icon={Building}
              tone="success"
              label={t('navigation.customers')}
              caption={t('more.totalCount', {total: formatCount(customers)})}
              onPress={() => navigation.navigate('Tabs', {screen: 'Customers'})}
            />
            <ModuleTile
              module="calendar"
              icon={CalendarDays}
              tone="progress"
              label={t('navigation.calendar')}
              caption={t('more.calendarCaption')}
              onPress={() => navigation.navigate('Tabs', {screen: 'Calendar'})}
            />
            <Tile
              icon={Timer}
              tone="warning"
              label={t('navigation.time')}
              caption={t('more.timeCaption')}
              onPress={() => navigation.navigate('Tabs', {screen: 'Time'})}
            />
            <Tile
              icon={PhoneCall}
              tone="success"
              label={t('callbacks.title')}
              caption={t('more.openCount', {total: formatCount(openCallbacks)})}
              onPress={() => navigation.navigate('Callbacks')}
            />
          </TileGrid>
        </Section>
        <Section title={t('more.administration')}>
          <TileGrid>
            <Tile
              icon={Settings}
              tone="progress"
              label={t('settings.title')}
              caption={t('more.settingsCaption')}
              onPress={() => navigation.navigate('Settings')}
            />
            {canReadAuditLog && (
              <Tile
                icon={ScrollText}
                tone="neutral"
                label={t('audit.shortTitle')}
                caption={t('audit.settingsHint')}
                onPress={() => navigation.navigate('AuditLog')}
              />
            )}
            <Tile
              icon={RefreshCw}
              tone="warning"
              label={t('sync.title')}
              caption={
                unsentCount > 0
                  ? t('more.unsentCount', {count: unsentCount})
                  : t('sync.doneTitle')
              }
              onPress={() => navigation.navigate('Sync')}
            />
          </TileGrid>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
