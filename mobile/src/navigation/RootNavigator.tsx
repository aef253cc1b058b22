import {PortalProvider} from '@gorhom/portal';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AuthNavigator} from '@app/features/auth';
import {PlanPromptHost} from '@app/features/plans';
import {usePermission} from '@app/providers/AccountContext';
import {AccountProvider} from '@app/providers/AccountProvider';
import {SyncProvider} from '@app/providers/SyncProvider';
import {useSessionStore} from '@app/store/session.store';
import {useTheme} from '@app/theme';
import {AppNavigator} from './AppNavigator';
import {BackgroundTasks} from './BackgroundTasks';
import {linking, portalLinking} from './linking';
import {PortalNavigator} from './PortalNavigator';

const DOCUMENT_TITLE = {enabled: false};

function useNavigationTheme(): NavigationTheme {
  const {mode, colors} = useTheme();
  const base = mode === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      background: colors.background,
      card: colors.surface,
    },
  };
}

function SignedInNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isPortal = usePermission('accessPortal');
  return (
    <NavigationContainer
      theme={theme}
      linking={isPortal ? portalLinking : linking}
      documentTitle={DOCUMENT_TITLE}>
      <PortalProvider>
        {isPortal ? (
          <PortalNavigator />
        ) : (
          <>
            <AppNavigator />
            <BackgroundTasks />
            <PlanPromptHost />
          </>
        )}
      </PortalProvider>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const session = useSessionStore(state => state.session);
  const theme = useNavigationTheme();

  if (!session) {
    return (
      <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
        <PortalProvider>
          <AuthNavigator />
        </PortalProvider>
      </NavigationContainer>
    );
  }
  return (
    <SyncProvider session={session}>
      <AccountProvider>
        <SignedInNavigator />
      </AccountProvider>
    </SyncProvider>
  );
}
