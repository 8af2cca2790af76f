import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { SCREENSHOT_DIRECTORY } from './Phone';

const VIEWPORT = { width: 1440, height: 900 };

/** Drives the admin console in one page. */
export class AdminConsole {
  constructor(
    readonly page: Page,
    private readonly server,
    readonly apiUrl: string,
  ) {}

  /** Opens the console at `path`, signed in as `user` or as a new admin. */
  async signIn({ user = undefined, path = '/' } = {}) {
    const admin = user ?? (await this.server.createUser({ role: 'admin', name: 'Ana Reyes' }));
    const token = await this.server.createToken(admin);
    await this.page.goto(`${this.apiUrl}/health`);
    await this.page.evaluate(value => localStorage.setItem('pasyal.adminToken', value), token);
    await this.openPath(path);
    return admin;
  }

  async openPath(path) {
    // Changing only the hash would leave the previous page on screen for a moment.
    await this.page.goto('about:blank');
    await this.page.goto(`${this.apiUrl}/admin/#${path}`);
    await this.waitUntilLoaded();
  }

  async waitUntilLoaded() {
    await expect(this.page.locator('h1')).toBeVisible();
    await expect(this.page.locator('[aria-label="Loading"], [aria-busy="true"]')).toHaveCount(0);
  }

  /** While a dialog is open, this finds only what is in the dialog. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getRow(text) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  async clickButton(name) {
    await this.getByRole('button', name).first().click();
  }

  async clickDialogButton(name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async clickLink(name) {
    await this.getByRole('link', name).first().click();
  }

  /** Fills text, number, date and time fields, given as `{ [label]: text }`. */
  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries<string>(textsByLabel))
      await this.getByRole('textbox', label).fill(text);
  }

  /** Chooses an option of a select or of a record picker. */
  async chooseOption(label, option) {
    await this.page.getByRole('combobox', { name: new RegExp(`^${label}`) }).click();
    await this.page.getByRole('option', { name: option }).first().click();
    await expect(this.page.locator('[role="listbox"]')).toHaveCount(0);
  }

  async waitForText(text) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Returns axe's serious and critical findings on the current page. */
  async getAccessibilityViolations() {
    await this.waitUntilLoaded();
    await this.finishTransitions();
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  }

  /** Saves the whole page as `admin-<name>-light.png`. `name` is `<page>-<state>`. */
  async captureScreen(name) {
    const viewport = this.page.viewportSize();
    const height = await this.page.evaluate(() => document.documentElement.scrollHeight);
    await this.page.setViewportSize({ ...viewport, height });
    await this.page.evaluate(() =>
      Promise.allSettled([...document.images].map(image => image.decode())),
    );
    await this.page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, `admin-${name}-light.png`),
      animations: 'disabled',
    });
    await this.page.setViewportSize(viewport);
  }

  /** Captures the page at `path` as loading, error and default. */
  async captureStates(pageName, path) {
    const isContentRequest = url => /^\/admin\/(?!assets\/)./.test(url.pathname);
    let failRequests;
    const failureSignal = new Promise(resolve => (failRequests = resolve));
    await this.page.goto(`${this.apiUrl}/health`);
    await this.page.route(isContentRequest, route => failureSignal.then(() => route.abort()));
    await this.page.goto(`${this.apiUrl}/admin/#${path}`);
    await expect(this.page.locator('main [aria-label="Loading"]').first()).toBeVisible();
    await this.captureScreen(`${pageName}-loading`);
    failRequests();
    await this.waitForText('Try again');
    await this.captureScreen(`${pageName}-error`);

    await this.page.unroute(isContentRequest);
    await this.page.reload();
    await this.waitUntilLoaded();
    await this.captureScreen(`${pageName}-default`);
  }

  private async finishTransitions() {
    await this.page.evaluate(() => {
      for (const animation of document.getAnimations())
        if (animation instanceof CSSTransition) animation.finish();
    });
  }
}

/** The `admin` fixture. It has a page of its own, so that a test can use `phone` beside it. */
export const adminFixtures = {
  admin: async ({ context, server, serverProcess }, use) => {
    const page = await context.newPage();
    await page.setViewportSize(VIEWPORT);
    await use(new AdminConsole(page, server, serverProcess.url));
  },
};
