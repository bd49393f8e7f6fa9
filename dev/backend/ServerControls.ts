/** A unit as the factory hands it over. */
export interface UnitLabel {
  serial: string;
  code: string;
  /** Base64. */
  secret: string;
}

export interface SentMail {
  to: string;
  subject: string;
  text: string;
  at: number;
}

/** What the preview's page may ask of the process that runs the real server. */
export interface ServerControls {
  url(): Promise<string>;
  mintUnit(): Promise<UnitLabel>;
  knowsUnit(unit: UnitLabel): Promise<boolean>;
  /** Takes the units off their accounts, and makes the test login work again. */
  startOver(serials: string[]): Promise<void>;
  expireSessions(accountId: string): Promise<void>;
  mails(): Promise<SentMail[]>;
}

/** A control is a POST of its arguments to this path and its name. Without a server, `url` gives null. */
export const CONTROLS_PATH = '/controls/';
