import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ImageViewerScreen} from '@app/features/attachments';
import {
  PortalHomeScreen,
  PortalPrefetch,
  PortalTicketCreateScreen,
  PortalTicketScreen,
} from '@app/features/portal';
import {ProfileScreen, useApplyPreferences} from '@app/features/settings';
import {SyncScreen, useProblemToasts} from '@app/features/sync';
import type {StackRoutes} from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** All that a portal user's session mounts: no staff screen and no staff listener. */
export function PortalNavigator(): ReactElement {
  useApplyPreferences();
  useProblemToasts();
  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="PortalHome" component={PortalHomeScreen} />
        <Stack.Screen
          name="PortalTicket"
          component={PortalTicketScreen}
          getId={({params}) => params.ticketId}
        />
        <Stack.Screen
          name="PortalTicketCreate"
          component={PortalTicketCreateScreen}
        />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
      </Stack.Navigator>
      <PortalPrefetch />
    </>
  );
}
