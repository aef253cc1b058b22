import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getFirebaseSettings,
  LOOPBACK_HOST,
} from '@servitakt/dev/environment/ports';
import {getRunningPorts} from '@servitakt/dev/environment/settings';
import {createDevDependencies} from '@servitakt/dev/functions/createDevDependencies';
import {createTestDevice} from '@servitakt/dev/testing/testDevice';
import type {User} from '@servitakt/domain';
import {createSessionToken} from '@servitakt/functions/src/auth/signIn';
import {render} from '@testing-library/react-native';
import * as admin from 'firebase-admin/app';
import {deleteApp, getApps} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {Linking} from 'react-native';
import {App} from '@app/App';
import {createBackend} from '@app/firebase/createBackend';
import {useDisplayStore} from '@app/store/display.store';
import {useSessionStore} from '@app/store/session.store';

const backend = createBackend(
  getFirebaseSettings(LOOPBACK_HOST, getRunningPorts()),
  inMemoryPersistence,
);

beforeEach(async () => {
  // Listeners update the screen at any time, so updates cannot be wrapped in act().
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  useSessionStore.setState(useSessionStore.getInitialState());
  useDisplayStore.setState(useDisplayStore.getInitialState());
  await AsyncStorage.clear();
});

afterAll(() =>
  Promise.all([
    ...getApps().map(deleteApp),
    ...admin.getApps().map(admin.deleteApp),
  ]),
);

/** Stores a session, as a completed sign-in does. */
export async function storeSession(user: User) {
  const token = await createSessionToken(createDevDependencies(), user);
  useSessionStore.setState({
    session: await backend.auth.signInWithToken(token),
  });
}

/** Renders the whole app against the emulators, opened at the deep link `path`. */
export function renderApp(path = '', device = createTestDevice()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`servitakt://${path}`);
  return {device, ...render(<App dependencies={{device, backend}} />)};
}
