/** The session token in secure storage. A rejection never means "signed out". */
export interface SessionVault {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  remove(): Promise<void>;
}
