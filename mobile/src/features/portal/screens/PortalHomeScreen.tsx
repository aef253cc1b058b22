import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@app/components/empty-state';
import {IconButton} from '@app/components/icon-button';
import {PagedList} from '@app/components/paged-list';
import {Screen} from '@app/components/screen';
import {Section} from '@app/components/section';
import {SegmentedControl} from '@app/components/segmented-control';
import {Text} from '@app/components/text';
import {Tile, TileGrid} from '@app/components/tile-grid';
import {Touchable} from '@app/components/touchable';
import {useToggle} from '@app/hooks/useToggle';
import type {ScreenProps} from '@app/navigation/routes';
import {usePortalAccount} from '@app/providers/AccountContext';
import {useRecords} from '@app/sync';
import {CallbackRequestSheet} from '../components/callback-request-sheet';
import {CallbackRequests} from '../components/callback-requests';
import {ReadOnlyNotice} from '../components/read-only-notice';
import {TicketCard} from '../components/ticket-card';
import {buildTicketsQuery} from '../queries';
import {styles} from './PortalHome.styles';

const TABS = ['open', 'closed'] as const;

export function PortalHomeScreen({
  navigation,
}: ScreenProps<'PortalHome'>): ReactElement {
  const {t} = useTranslation();
  const {user, portalTenant} = usePortalAccount();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const tickets = useRecords(buildTicketsQuery(tab === 'closed'));
  const callbackRequest = useToggle();

  const header = (
    <View style={styles.header}>
      {portalTenant.isReadOnly ? (
        <ReadOnlyNotice />
      ) : (
        <TileGrid>
          <Tile
            icon={Plus}
            tone="info"
            label={t('tickets.new')}
            caption={t('portal.newTicketCaption')}
            onPress={() => navigation.navigate('PortalTicketCreate')}
          />
          <Tile
            icon={Phone}
            tone="success"
            label={t('callbacks.callback')}
            caption={t('portal.callbackCaption')}
            onPress={callbackRequest.open}
          />
        </TileGrid>
      )}
      <CallbackRequests />
      <Section title={t('portal.companyTickets')}>
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`portal.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </Section>
    </View>
  );

  return (
    <Screen
      isRoot
      title={portalTenant.name}
      actions={
        <IconButton
          icon={CircleUser}
          label={t('settings.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      headerContent={
        <>
          <Text color="onHeaderSecondary" numberOfLines={1}>
            {t('portal.greeting', {name: user.name})}
          </Text>
          <Text variant="screen" color="onHeader">
            {t('portal.question')}
          </Text>
        </>
      }>
      <PagedList
        isCompact
        list={tickets}
        header={header}
        renderRow={ticket => (
          <Touchable
            onPress={() =>
              navigation.navigate('PortalTicket', {ticketId: ticket.id})
            }>
            <TicketCard ticket={ticket} />
          </Touchable>
        )}
        empty={
          <EmptyState
            isCompact
            icon={Inbox}
            title={t(`portal.emptyTitles.${tab}`)}
            hint={t(`portal.emptyHints.${tab}`)}
          />
        }
      />
      {callbackRequest.isOpen && (
        <CallbackRequestSheet onClose={callbackRequest.close} />
      )}
    </Screen>
  );
}
