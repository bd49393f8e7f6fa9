/** The lasting notification that Android shows while the key runs. */
export interface BackgroundNotice {
  title: string;
  text: string;
}

/** Keeps the app running with no screen. */
export interface Background {
  /**
   * Keeps the key alive from now on, across a reboot where the system allows.
   * It may be called again. It rejects when the system refuses.
   */
  start(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
  /** Asks not to be suspended until `work` settles. iOS grants about 30 s. */
  finish(work: Promise<unknown>): void;
}
