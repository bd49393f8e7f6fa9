import {signInToken} from './signInToken';

test.each([
  ['fobless://sign-in?token=aB3_-x', 'aB3_-x'],
  ['Fobless://sign-in/?token=aB3#top', 'aB3'],
  ['fobless://sign-in?from=mail&token=aB3&x=1', 'aB3'],
  ['fobless://sign-in?token=', undefined],
  ['fobless://sign-in?nottoken=aB3', undefined],
  ['fobless://sign-in.example.com?token=aB3', undefined],
  ['fobless://alerts?token=aB3', undefined],
])('%s holds %s', (url, token) => {
  expect(signInToken(url)).toBe(token);
});
