import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {CalendarScreen} from '@app/features/calendar';
import {CustomersScreen} from '@app/features/customers';
import {HomeScreen} from '@app/features/home';
import {MoreScreen} from '@app/features/more';
import {TicketsScreen} from '@app/features/tickets';
import {TimeScreen} from '@app/features/time';
import type {TabRoutes} from './routes';
import {TabBar} from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="firstRoute"
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tickets" component={TicketsScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Time" component={TimeScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
