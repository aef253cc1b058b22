import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabActionsContext} from '@app/components/screen/TabActionsContext';
import {CalendarScreen} from '@app/features/calendar';
import {CustomersScreen} from '@app/features/customers';
import {HomeScreen} from '@app/features/home';
import {MoreScreen} from '@app/features/more';
import {NotificationBell} from '@app/features/notifications';
import {ModuleGate} from '@app/features/plans';
import {TicketsScreen} from '@app/features/tickets';
import {TimeScreen} from '@app/features/time';
import type {TabRoutes} from './routes';
import {TabBar} from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ACTIONS = <NotificationBell />;

function CalendarTab(): ReactElement {
  const {t} = useTranslation();
  return (
    <ModuleGate module="calendar" title={t('navigation.calendar')} isTab>
      <CalendarScreen />
    </ModuleGate>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <TabActionsContext value={TAB_ACTIONS}>
      <Tab.Navigator
        backBehavior="firstRoute"
        screenOptions={{headerShown: false}}
        tabBar={props => <TabBar {...props} />}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Tickets" component={TicketsScreen} />
        <Tab.Screen name="Customers" component={CustomersScreen} />
        <Tab.Screen name="Calendar" component={CalendarTab} />
        <Tab.Screen name="Time" component={TimeScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </TabActionsContext>
  );
}
