export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** The system's share sheet. */
export interface FileShare {
  /** Resolves also when the owner closes the sheet without sharing. */
  share(file: TextFile): Promise<void>;
}
