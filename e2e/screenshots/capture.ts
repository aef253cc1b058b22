import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {
  seedDemoCompany,
  type DemoCompany,
} from '@servitakt/dev/demo/seedDemoCompany';
import {ROOT_DIRECTORY} from '@servitakt/dev/environment/settings';
import type {App} from '../support/App';

const ANIMATION_SETTLE_MS = 450;

/** Writes `screenshots/<name>.light.png` and `screenshots/<name>.dark.png`. */
export async function captureScreen({page}: App, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
      path: join(ROOT_DIRECTORY, 'screenshots', `${name}.${colorScheme}.png`),
    });
  }
  await page.emulateMedia({colorScheme: 'light'});
}

export function seedOwnDemoCompany(): Promise<DemoCompany> {
  return seedDemoCompany(`-${randomUUID().slice(0, 4)}`);
}
