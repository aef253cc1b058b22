import {Cairo_400Regular} from '@expo-google-fonts/cairo/400Regular';
import {Cairo_700Bold} from '@expo-google-fonts/cairo/700Bold';
import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashView} from './components/crash-view';
import {LaunchBackdrop} from './components/launch-view';
import {ToastHost} from './components/toast-host';
import {RootNavigator} from './navigation/RootNavigator';
import {
  DependenciesContext,
  type AppDependencies,
} from './providers/DependenciesContext';
import {DisplayProvider} from './providers/DisplayProvider';
import {useDisplayStore} from './store/display.store';
import {useSessionStore} from './store/session.store';

function useIsPrepared(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Cairo_400Regular,
    Cairo_700Bold,
  });
  const [areStoresRestored, setAreStoresRestored] = useState(false);
  useEffect(() => {
    void Promise.all(
      [useSessionStore, useDisplayStore].map(async store =>
        store.persist.rehydrate(),
      ),
    ).then(() => setAreStoresRestored(true));
  }, []);
  return areStoresRestored && (areFontsLoaded || fontError !== null);
}

export function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement {
  const isPrepared = useIsPrepared();
  if (!isPrepared) return <LaunchBackdrop />;

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <DisplayProvider>
              <StatusBar style="light" />
              <ErrorBoundary FallbackComponent={CrashView}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </DisplayProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
