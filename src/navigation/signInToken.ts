import {SIGN_IN_LINK} from '@fobless/protocol';

const LINK = new RegExp(`^${SIGN_IN_LINK}/?\\?(?:[^#]*&)?token=([\\w-]+)`, 'i');

/** The token of a sign-in link, or undefined for any other address. */
export const signInToken = (url: string): string | undefined =>
  LINK.exec(url)?.[1];
