import '@expo/metro-runtime';
import {App} from '@servitakt/mobile/src/App';
import {createBackend} from '@servitakt/mobile/src/firebase/createBackend';
import {registerRootComponent} from 'expo';
import {browserLocalPersistence} from 'firebase/auth';
import {
  getFirebaseSettings,
  getPortsFromPreviewPort,
} from '../environment/ports';
import {browserDevice} from './browserDevice';
import {applyPhoneStyles} from './phoneFrame';

const settings = getFirebaseSettings(
  location.hostname,
  getPortsFromPreviewPort(Number(location.port)),
);

const dependencies = {
  device: browserDevice,
  backend: createBackend(settings, browserLocalPersistence),
};

applyPhoneStyles();
registerRootComponent(() => <App dependencies={dependencies} />);
