import {join} from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {getLaunchOptions} from '@servitakt/dev/environment/chromium';
import {LOOPBACK_HOST} from '@servitakt/dev/environment/ports';
import {
  exportEmulatorVariables,
  getProfilePorts,
  ROOT_DIRECTORY,
} from '@servitakt/dev/environment/settings';

/** With `SERVITAKT_USE_DEV=1` the tests use a running `npm run dev` and start nothing. */
const usesDevServer = process.env.SERVITAKT_USE_DEV === '1';
const ports = getProfilePorts(usesDevServer ? 'dev' : 'e2e');
const baseURL = `http://${LOOPBACK_HOST}:${ports.preview}`;

exportEmulatorVariables(ports);

export const baseConfig: PlaywrightTestConfig = {
  outputDir: join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its second run is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'tsx dev/scripts/serveEndToEnd.ts',
    cwd: ROOT_DIRECTORY,
    url: baseURL,
    reuseExistingServer: usesDevServer,
    timeout: 420_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 20_000},
  },
};
