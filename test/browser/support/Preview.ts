import type {Browser, FrameLocator, Locator, Page} from 'playwright-core';
import {Panel} from './Panel';

/** Longer than the cooldown and the link-loss rule together, on a busy machine. */
const PATIENCE_MS = 45_000;
const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

type Role = Parameters<Locator['getByRole']>[0];

/** The preview in a browser profile of its own, and so with a unit of its own. */
export class Preview {
  /** The phone in hand, with its system's prompts and notifications. */
  readonly phone: Locator;
  /** The app on that phone. */
  readonly app: FrameLocator;
  readonly panel: Panel;
  /** Uncaught errors, crash reports, and requests that would leave this computer. */
  readonly problems: string[] = [];

  private constructor(readonly page: Page) {
    this.phone = page.locator('.screen:not([inert])');
    this.app = this.phone.frameLocator('iframe');
    this.panel = new Panel(page.locator('.panel'));

    page.on('pageerror', error =>
      this.problems.push(error.stack || `${error}`),
    );
    page.on('console', message => {
      if (message.text().startsWith('Crash report:')) {
        this.problems.push(message.text());
      }
    });
    page.on('request', request => this.checkAddress(request.url()));
    page.on('websocket', socket => this.checkAddress(socket.url()));
  }

  static async open(browser: Browser, url: string): Promise<Preview> {
    const page = await browser.newPage({
      viewport: {width: 1440, height: 950},
      timezoneId: 'UTC',
      // An emulated scheme would override the one that the panel gives the phones.
      colorScheme: null,
    });
    page.setDefaultTimeout(PATIENCE_MS);
    const preview = new Preview(page);
    await page.goto(url);
    return preview;
  }

  /** A control of the app's, by its role and its whole name. */
  get(role: Role, name: string | RegExp): Locator {
    return this.app.getByRole(role, {name, exact: true});
  }

  /** Leaves out the screens that navigation keeps beneath the one in view. */
  text(text: string | RegExp): Locator {
    return this.app
      .getByText(text, {exact: true})
      .and(this.app.locator(':not([aria-hidden="true"] *):visible'));
  }

  async tap(name: string | RegExp, role: Role = 'button') {
    await this.get(role, name).click();
  }

  async type(label: string | RegExp, text: string) {
    await this.get('textbox', label).fill(text);
  }

  async sees(text: string | RegExp) {
    await this.text(text).first().waitFor();
  }

  /** Answers the app's confirmation card. */
  async confirm(name: string) {
    const card = this.app.getByRole('dialog');
    await card.getByRole('button', {name, exact: true}).click();
  }

  /** Answers the system's permission or biometric prompt. */
  async answer(name: 'Allow' | 'Don’t allow' | 'It’s me' | 'Cancel') {
    const prompt = this.phone.getByRole('alertdialog');
    await prompt.getByRole('button', {name, exact: true}).click();
  }

  async pickUp(name: 'Phone 1' | 'Phone 2') {
    await this.page.getByRole('radio', {name}).check();
  }

  async screenshot(path: string) {
    await this.phone.screenshot({path});
  }

  private checkAddress(url: string) {
    const {hostname} = new URL(url);
    if (hostname && !LOOPBACK.includes(hostname)) {
      this.problems.push(`A request went to ${url}`);
    }
  }
}
