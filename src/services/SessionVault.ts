/** The session, as text that holds its token, in secure storage. A rejection never means "signed out". */
export interface SessionVault {
  read(): Promise<string | null>;
  save(session: string): Promise<void>;
  remove(): Promise<void>;
}
