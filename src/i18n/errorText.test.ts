import {ApiError} from '@fobless/protocol';
import {createI18n} from './createI18n';
import {errorText} from './errorText';

const {t} = createI18n('en');

test.each([
  [new ApiError('wrong_code'), 'That code is wrong. Check it and try again.'],
  [{code: 'rate_limited'}, 'Too many tries. Try again later.'],
  [
    {code: 'rate_limited', retryAfterS: 20},
    'Too many tries. Try again in 20 s.',
  ],
  [
    {code: 'pairing_locked', retryAfterS: 61},
    'Too many wrong codes. Try again in 2 min.',
  ],
])('%j is "%s"', (error, text) => {
  expect(errorText(t, error)).toBe(text);
});

test.each([new TypeError('x is undefined'), {code: 'E_ODD'}, undefined])(
  '%j shows no technical words',
  error => {
    expect(errorText(t, error)).toBe(t('errors.internal'));
  },
);
