import { expect, type Page, type Route } from '@playwright/test';

type Tab = 'Logbook' | 'Fleets' | 'Live' | 'Map' | 'Profile';
type Name = string | RegExp;

interface Credentials {
  email: string;
  password: string;
}

const dropApiCall = (route: Route) =>
  route.request().resourceType() === 'xhr' ? route.abort('internetdisconnected') : route.fallback();

/** One install of the app. Its locators see only the screen on top. */
export class Phone {
  constructor(readonly page: Page) {}

  /** A string must be the whole name. */
  button(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: Name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  heading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** A string may be part of the text. */
  text(text: Name) {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  tap(name: Name) {
    return this.button(name).click();
  }

  /** Presses a button of the open dialog or sheet. */
  answer(name: Name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  openTab(name: Tab) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  // These three start from the Sign-in screen.

  async skipSignIn() {
    await this.tap('Skip for now');
    await expect(this.button('Skip for now')).toBeHidden();
  }

  /** For an account from `server.signUp()` or `server.signUpPro()`. */
  async signIn({ email, password }: Credentials) {
    await this.tap('Sign in with e-mail');
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
    await this.dismissToast('Signed in as');
  }

  async signUp({ email, password, displayName }: Credentials & { displayName: string }) {
    await this.tap('Create account');
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    await this.field('Display name').fill(displayName);
    await this.tap('Create account');
    await this.dismissToast('Signed in as');
  }

  /** Waits for the toast, then closes it, since it may cover a control. */
  async dismissToast(text: Name) {
    const toast = this.page.getByTestId('toast').filter({ hasText: text });
    await toast.getByRole('button', { name: 'Dismiss' }).dispatchEvent('click');
  }

  /** Starts from any tab, and ends on Profile. After 'System', `page.emulateMedia` switches it. */
  async setTheme(name: 'Dark' | 'Light' | 'System') {
    await this.openTab('Profile');
    await this.page.getByRole('radio', { name }).click();
    await expect.poll(() => this.stored('preferences')).toContain(name.toLowerCase());
  }

  /** What the app has stored under a key. */
  stored(key: string) {
    return this.page.evaluate(async (key) => {
      const settled = (request: IDBRequest) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await settled(indexedDB.open('spotting-logbook'));
      return (await settled(database.transaction('values').objectStore('values').get(key))) ?? '';
    }, key);
  }

  /** Airplane mode. The page cannot be reloaded meanwhile; `blockApi` allows that. */
  setOffline(offline: boolean) {
    return this.page.context().setOffline(offline);
  }

  /** Every API call fails, while the app itself still loads and believes that it is online. */
  async blockApi() {
    await this.page.context().route('**/*', dropApiCall);
  }

  async unblockApi() {
    await this.page.context().unroute('**/*', dropApiCall);
  }
}
