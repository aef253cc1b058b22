import {expect, type Locator, type Page} from '@playwright/test';
import {createLogin, TEST_PASSWORD} from '@servitakt/dev/testing/accounts';
import {fetchSignInCode} from '@servitakt/dev/testing/capturedMail';
import type {
  CollectionName,
  Credentials,
  Language,
  User,
} from '@servitakt/domain';
import {createI18n} from '@servitakt/mobile/src/i18n/createI18n';
import type {TFunction} from 'i18next';

/** Longer than the board's long-press delay. */
const LONG_PRESS_MS = 450;

/** Drives the preview as a user would. Screens below the top one stay in the page, so locators take visible elements only. */
export class App {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** The open sheet, or else the whole page. */
  private get topLayer(): Locator {
    return this.page
      .locator('[role=dialog], #root:not(:has([role=dialog]))')
      .last();
  }

  private filterVisible(locator: Locator): Locator {
    return locator
      .filter({visible: true})
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  getText(text: string | RegExp): Locator {
    return this.filterVisible(this.page.getByText(text, {exact: true})).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.topLayer.getByRole('button', {name, exact: true}).last();
  }

  /** A row or tile whose name starts with `title`. */
  getRow(title: string): Locator {
    return this.topLayer
      .getByRole('button')
      .filter({has: this.page.getByText(title, {exact: true})})
      .last();
  }

  getField(label: string): Locator {
    return this.filterVisible(this.topLayer.getByLabel(label, {exact: true}))
      .and(this.page.locator('input, textarea'))
      .last();
  }

  getTicketCard(title: string): Locator {
    return this.filterVisible(this.page.getByTestId('ticket-card')).filter({
      hasText: title,
    });
  }

  getToast(text: string | RegExp): Locator {
    return this.page.getByRole('alert').filter({hasText: text}).last();
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  tapRow(title: string): Promise<void> {
    return this.getRow(title).click();
  }

  /** Opens the picker field `label` and chooses `option`. */
  async pickOption(label: string, option: string): Promise<void> {
    await this.tapButton(new RegExp(`^${label}: `));
    await this.page
      .getByRole('dialog')
      .getByText(option, {exact: true})
      .click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', {name}).click();
  }

  async open(path = '/'): Promise<void> {
    await this.page.goto(`${path}?frame=1`);
  }

  async submitCredentials({email, password}: Credentials): Promise<void> {
    await this.getField(this.t('common.email')).fill(email);
    await this.getField(this.t('auth.password')).fill(password);
    await this.tapButton(this.t('common.continue'));
  }

  async enterMailedCode(email: string): Promise<void> {
    const field = this.getField(this.t('auth.code'));
    await field.waitFor();
    await field.fill(await fetchSignInCode(email));
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.open();
    await this.submitCredentials(credentials);
    await this.enterMailedCode(credentials.email);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async signInToPortal(credentials: Credentials): Promise<void> {
    await this.open();
    await this.submitCredentials(credentials);
    await this.enterMailedCode(credentials.email);
    await expect(this.getText(this.t('portal.question'))).toBeVisible();
  }

  /** Needs the English interface. */
  async acceptInvitation(email: string): Promise<void> {
    await this.open();
    await this.tapButton('I was invited');
    await this.getField('Email').fill(email);
    await this.getField('New password').fill(TEST_PASSWORD);
    await this.tapButton('Continue');
    await this.enterMailedCode(email);
    await this.tapButton('Accept invitation');
  }

  /** Creates a login for `user` and signs in with it. */
  async signInAs(user: User): Promise<void> {
    await this.signIn(await createLogin(user));
  }

  async waitForCached(collection: CollectionName): Promise<void> {
    await this.page.waitForFunction(
      name =>
        Object.keys(localStorage).some(key =>
          key.includes(`"collection":"${name}"`),
        ),
      collection,
    );
  }

  /** Waits until the prefetched lists are on the device. */
  async waitForWorkingSet(): Promise<void> {
    await this.waitForCached('workflowStatuses');
    await this.waitForCached('customers');
    await this.waitForCached('tickets');
  }

  /** Creates a ticket from the Tickets tab and ends on its detail screen. */
  async createTicket(title: string): Promise<void> {
    await this.openTab(this.t('navigation.tickets'));
    await this.tapButton(this.t('tickets.new'));
    await this.getField(this.t('records.fields.title')).fill(title);
    await this.tapButton(this.t('tickets.create'));
    await this.page.getByRole('heading', {name: title}).waitFor();
  }

  /** Lasts across reloads, like the dev console's switch. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      value =>
        window.dispatchEvent(
          new MessageEvent('message', {
            data: {type: 'setOnline', isOnline: value},
          }),
        ),
      isOnline,
    );
  }

  /** Lifts the card and holds it over the drop bar's slot for `statusId`. */
  async holdCardOver(title: string, statusId: string): Promise<void> {
    await this.getTicketCard(title).hover();
    await this.page.mouse.down();
    await this.page.waitForTimeout(LONG_PRESS_MS);
    const slot = (await this.page
      .getByTestId(`drop-target-${statusId}`)
      .boundingBox())!;
    await this.page.mouse.move(slot.x + slot.width / 2, slot.y + 8, {
      steps: 12,
    });
  }

  async dragCardTo(title: string, statusId: string): Promise<void> {
    await this.holdCardOver(title, statusId);
    await this.page.mouse.up();
  }
}
