import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

export const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../screenshots');
export const NARROW_SIZE = { width: 320, height: 640 };
const ANIMATION_DURATION_MS = 600;

/** Drives the app's browser preview in one page. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly server,
    readonly apiUrl: string,
  ) {}

  /** Starts a new install at the deep link path `link`, signed in as `user` if given. */
  async openApp({ user = undefined, link = '' } = {}) {
    const token = user && (await this.server.createToken(user));
    await this.page.route(
      '**/blank',
      route => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await this.page.goto('/blank');
    await this.page.evaluate(
      ([apiUrl, storedToken]) => {
        localStorage.setItem('apiUrl', apiUrl);
        sessionStorage.clear();
        if (storedToken) sessionStorage.setItem('token', storedToken);
      },
      [this.apiUrl, token],
    );
    await this.page.goto(`/${link}`);
  }

  getByRole(role, name) {
    return this.page.locator('#app').getByRole(role, { name, exact: true });
  }

  async pressControl(role, name) {
    await this.getByRole(role, name).first().click();
  }

  async pressButton(name) {
    await this.pressControl('button', name);
  }

  async fillField(label, text) {
    await this.getByRole('textbox', label).fill(text);
  }

  async waitForText(text) {
    await expect(
      this.page.locator('#app').getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  /** Chooses an option of the dev control `Network`, `Location`, `Push` or `Camera`. */
  async setDeviceOption(name, option) {
    await this.page
      .locator(`#controls select[name="${name}"]`)
      .selectOption(option, { force: true });
  }

  /** Presses "Approve payment", "Decline payment" or "Leave pending" on the payment page. */
  async submitPaymentPage(name) {
    await this.page.frameLocator('#phone iframe').getByRole('button', { name }).click();
  }

  /** Saves `<name>-light.png` and `<name>-dark.png`. `name` is `<screen>-<state>`. */
  async captureScreen(name) {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 300 })),
          ),
      );
      await this.page.screenshot({
        path: join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`),
        style: '#controls { display: none }',
      });
    }
  }

  /** Captures at another viewport size: NARROW_SIZE, or a tall one for a long page. */
  async captureAtSize(name, size) {
    const originalSize = this.page.viewportSize();
    await this.page.setViewportSize({ ...originalSize, ...size });
    await this.captureScreen(name);
    await this.page.setViewportSize(originalSize);
  }

  /** Captures the screen at `link` as loading, error, default, narrow and offline. `text` marks it as loaded. */
  async captureStates(screenName, { user, link, text }) {
    const isContentRequest = url => url.origin === this.apiUrl && url.pathname !== '/me';
    let failRequests;
    const failureSignal = new Promise(resolve => (failRequests = resolve));
    await this.page.route(isContentRequest, async route => {
      await failureSignal;
      await route.fulfill({
        status: 500,
        json: { code: 'INTERNAL_ERROR' },
        headers: { 'Access-Control-Allow-Origin': '*' },
      });
    });
    await this.openApp({ user, link });
    await expect(this.getByRole('progressbar', 'Loading').first()).toBeVisible();
    await this.captureScreen(`${screenName}-loading`);
    failRequests();
    await this.waitForText('Try again');
    await this.captureScreen(`${screenName}-error`);

    await this.page.unroute(isContentRequest);
    await this.openApp({ user, link });
    await this.waitForText(text);
    await this.captureScreen(`${screenName}-default`);
    await this.captureAtSize(`${screenName}-narrow`, NARROW_SIZE);
    await this.setDeviceOption('Network', 'Airplane mode');
    await this.captureScreen(`${screenName}-offline`);
    await this.setDeviceOption('Network', 'Online');
  }
}
