export interface Mail {
  to: string;
  subject: string;
  text: string;
  at: number;
  /** Set in a sign-in mail, as is `link`. */
  code: string | null;
  link: string | null;
}
