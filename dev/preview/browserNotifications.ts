import type {Device} from '@servitakt/mobile/src/device/device';

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE =
  'position:fixed;top:52px;left:10px;right:10px;z-index:9999;padding:12px 16px;border:0;border-radius:20px;' +
  'background:#ececf0;color:#111;font:14px/19px system-ui;text-align:left;white-space:pre-line;box-shadow:0 6px 24px #0006';

const tapListeners = new Set<(id: string) => void>();
let banner: HTMLElement | undefined;

/** Stands in for the system's notification banner. */
export const browserNotifications: Pick<
  Device,
  'showNotification' | 'dismissNotifications' | 'watchNotificationTaps'
> = {
  showNotification: ({id, title, body}) => {
    const button = document.createElement('button');
    button.dataset.testid = 'device-notification';
    button.style.cssText = BANNER_STYLE;
    button.textContent = `${title}\n${body}`;
    button.addEventListener('click', () => {
      button.remove();
      for (const listener of tapListeners) listener(id);
    });
    banner?.remove();
    banner = document.body.appendChild(button);
    setTimeout(() => button.remove(), BANNER_DURATION_MS);
    return Promise.resolve();
  },
  dismissNotifications: () => Promise.resolve(banner?.remove()),
  watchNotificationTaps: listener => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
