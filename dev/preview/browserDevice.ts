import type {Device} from '@servitakt/mobile/src/device/device';
import {browserNotifications} from './browserNotifications';
import {browserPermissions} from './browserPermissions';
import {browserFileAccess} from './browserFileAccess';

const OFFLINE_STORAGE_KEY = 'preview:isOffline';

function isConnected(): boolean {
  return navigator.onLine && localStorage.getItem(OFFLINE_STORAGE_KEY) === null;
}

// The dev console and the end-to-end tests switch the connection with this message.
window.addEventListener(
  'message',
  ({data}: MessageEvent<{type?: string; isOnline?: boolean} | null>) => {
    if (data?.type !== 'setOnline') return;
    if (data.isOnline) localStorage.removeItem(OFFLINE_STORAGE_KEY);
    else localStorage.setItem(OFFLINE_STORAGE_KEY, 'true');
    window.dispatchEvent(new Event(data.isOnline ? 'online' : 'offline'));
  },
);

// Sign-in and online-only commands do not consult the connection, so their requests must fail too.
const fetchOnline = window.fetch.bind(window);
window.fetch = (input, options) =>
  isConnected()
    ? fetchOnline(input, options)
    : Promise.reject(new TypeError('The preview is offline'));

function listenTo<Type extends keyof WindowEventMap>(
  types: Type[],
  listener: (event: WindowEventMap[Type]) => void,
): () => void {
  const controller = new AbortController();
  for (const type of types)
    window.addEventListener(type, listener, {signal: controller.signal});
  return () => controller.abort();
}

export const browserDevice: Device = {
  ...browserNotifications,
  ...browserPermissions,
  ...browserFileAccess,
  generateId: () => crypto.randomUUID(),
  getLanguage: () => (navigator.language.startsWith('de') ? 'de' : 'en'),
  watchConnection: listener => {
    listener(isConnected());
    return listenTo(['online', 'offline'], () => listener(isConnected()));
  },
  interceptBackButton: listener =>
    listenTo(['keyup'], ({key}) => {
      if (key === 'Escape') listener();
    }),
  playHaptic: kind => console.debug(`Haptic feedback: ${kind}`),
  openUrl: url => {
    console.info(`Opened URL: ${url}`);
    return Promise.resolve();
  },
};
