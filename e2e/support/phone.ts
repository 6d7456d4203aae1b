import { expect, type Locator, type Page } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import type {} from '../../dev/preview/phone';
import type { PhoneState } from '../../dev/stand-ins/device/controls';

type Name = string | RegExp;

/** The duration of each press and of the gap between them, in which the app renders the result of the first. */
const DOUBLE_TAP_DELAY_MS = 50;
const LARGE_TEXT_SCALE = 1.3;
/** A browser has no system font scale, so the theme's sizes are overridden instead. */
const LARGE_TEXT_STYLE = Object.entries({ xs: 12, sm: 14, base: 16, lg: 18, xl: 22, '2xl': 28 })
  .map(
    ([name, size]) =>
      `.text-${name}${name === 'base' ? ', input' : ''} { font-size: ${size * LARGE_TEXT_SCALE}px !important; line-height: 1.33 !important }`,
  )
  .join('\n');

/** Drives the app as its user would: by the words on the screen that is in front. */
export class Phone {
  constructor(readonly page: Page) {}

  /** The topmost dialog or, without one, the page. Screens further back in the stack are hidden from roles. */
  private get topLayer(): Locator {
    return this.page.locator('[aria-modal="true"], body').last();
  }

  getButton(name: Name) {
    return this.topLayer.getByRole('button', { name, exact: true });
  }

  getChoice(name: Name) {
    return this.topLayer.getByRole('radio', { name, exact: true });
  }

  getField(label: string) {
    return this.topLayer.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: Name) {
    return this.topLayer
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  getToast(title: string) {
    return this.page.getByRole('alert').filter({ hasText: title });
  }

  /** The Leaflet page of the screen that is in front. */
  getMap() {
    return this.topLayer.locator('iframe:not([aria-hidden="true"] *)').filter({ visible: true }).last().contentFrame();
  }

  async press(name: Name) {
    await this.getButton(name).first().click();
  }

  /** Taps a button's position twice, whatever is there the second time. Resolves when the app takes taps there again. */
  async doubleTap(name: Name) {
    await this.getButton(name).first().dblclick({ delay: DOUBLE_TAP_DELAY_MS });
    await expect(this.page.getByTestId('double-tap-overlay')).toHaveCount(0);
  }

  async choose(name: Name) {
    await this.getChoice(name).first().click();
  }

  async fill(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async search(text: string) {
    await this.topLayer.getByRole('searchbox').fill(text);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async expectText(text: Name, timeout?: number) {
    await expect(this.getText(text)).toBeVisible({ timeout });
  }

  async expectStatus(status: string) {
    await expect(this.topLayer.getByRole('img', { name: new RegExp(`^Step \\d of 6: ${status}$`) })).toBeVisible();
  }

  async submitCredentials(username: string, password: string) {
    await this.fill('Username', username);
    await this.fill('Password', password);
    await this.press('Sign in');
  }

  async signIn(username: string) {
    await this.submitCredentials(username, accounts.find((account) => account.username === username)!.password);
    await expect(this.page.getByRole('tablist', { includeHidden: true })).toBeAttached();
  }

  async setState(changes: Partial<PhoneState>) {
    await this.page.waitForFunction(() => window.phone);
    await this.page.evaluate((values) => window.phone!.controls.update(values), changes);
  }

  getState() {
    return this.page.evaluate(() => window.phone!.controls.getState());
  }

  /** Holds code in front of the camera until an open scanner has read it. */
  async scanCode(code: string) {
    await this.setState({ codeInView: code });
    await this.page.waitForFunction(() => window.phone!.controls.getState().codeInView === '');
  }

  /** Goes offline once the lists that forms need are on the phone, as they are after any time with signal. */
  async goOffline() {
    await this.page.waitForFunction(() => {
      const { reference, regions, session } = window.phone!.store.getState();
      const needsVillages = session.status === 'signedIn' && ['collector', 'dispatcher'].includes(session.user.role);
      return reference.settings && (regions.county || !needsVillages);
    });
    await this.setState({ isAirplaneMode: true });
  }

  async goOnline() {
    await this.setState({ isAirplaneMode: false });
  }

  /** Resolves to the style element, whose removal restores the text size. */
  enlargeText() {
    return this.page.addStyleTag({ content: LARGE_TEXT_STYLE });
  }

  async restartApp() {
    await this.page.reload();
  }

  async waitUntilSynced() {
    await this.page.waitForFunction(() => window.phone!.store.getState().outbox.items.length === 0);
  }
}
