import {test as baseTest, expect} from '@playwright/test';
import {TestTenant} from '@servitakt/dev/testing/TestTenant';
import {App} from './App';

interface Fixtures {
  app: App;
  /** A new, empty trial tenant. */
  tenant: TestTenant;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({page, locale}, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provideFixture(new App(page, locale?.startsWith('de') ? 'de' : 'en'));
    expect(uncaughtErrors).toEqual([]);
  },
  tenant: async ({locale}, provideFixture) => {
    await provideFixture(
      await TestTenant.create({
        language: locale?.startsWith('de') ? 'de' : 'en',
      }),
    );
  },
});

export {expect};
