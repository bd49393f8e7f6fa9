import type {Locator} from 'playwright-core';
import {DISTANCES_M} from '../../../dev/preview/panel/distances';

/** The preview's panel, worked by the names that it shows. */
export class Panel {
  constructor(private readonly root: Locator) {}

  /** The mail, SMS, calls, notifications and files that went out. */
  get sent(): Locator {
    return this.named('region', 'What went out');
  }

  async fact(name: 'E-mail' | 'Password' | 'Serial' | 'Code') {
    const fact = this.root.getByTitle('Copy').filter({hasText: name});
    return fact.getByRole('strong').innerText();
  }

  async press(name: string) {
    await this.named('button', name).click();
  }

  async set(name: string, on: boolean) {
    await this.named('switch', name).setChecked(on);
  }

  async choose(group: string, name: string) {
    const choices = this.named('radiogroup', group);
    await choices.getByRole('radio', {name, exact: true}).check();
  }

  async walkTo(metres: number) {
    const stop = DISTANCES_M.findIndex(distance => distance >= metres);
    await this.named('slider', 'Distance from the car').fill(String(stop));
  }

  /** Also switches the ignition on. */
  async driveAt(kmh: number) {
    await this.named('slider', 'Speed').fill(String(kmh));
  }

  async load(button: string, name: string, text: string) {
    await this.root
      .getByLabel(button)
      .setInputFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});
  }

  async shows(text: string | RegExp) {
    await this.root.getByText(text, {exact: true}).first().waitFor();
  }

  /** Waits for the car's true state, such as "Unlocked" or "Siren". */
  async carIs(state: string) {
    await this.root
      .getByRole('status')
      .getByText(state, {exact: true})
      .waitFor();
  }

  async carState(): Promise<string[]> {
    const labels = this.root.getByRole('status').locator('.chip > :last-child');
    return labels.allInnerTexts();
  }

  private named(role: Parameters<Locator['getByRole']>[0], name: string) {
    return this.root.getByRole(role, {name, exact: true});
  }
}
