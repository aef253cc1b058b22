import {defineConfig} from '@playwright/test';
import {baseConfig} from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  timeout: 240_000,
  use: {locale: process.env.SCREENSHOT_LOCALE ?? 'de-DE', deviceScaleFactor: 2},
});
