import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {createElement} from 'react';
import {App} from './src/App';
import {nativeDevice} from './src/device/nativeDevice';
import {secureStorage} from './src/device/secureStorage';
import {createBackend} from './src/firebase/createBackend';
import {createPersistence} from './src/firebase/persistence';
import {parseFirebaseSettings} from './src/firebase/settings';

const settings = parseFirebaseSettings(Constants.expoConfig?.extra?.firebase);

const dependencies = {
  device: nativeDevice,
  backend: createBackend(settings, createPersistence(secureStorage)),
};

registerRootComponent(() => createElement(App, {dependencies}));
