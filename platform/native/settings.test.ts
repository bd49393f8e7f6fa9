import {readSettings} from './settings';

it('trims values, and takes an empty one as not set', () => {
  expect(
    readSettings({
      SERVER_URL: ' https://example.com/fobless ',
      MAPBOX_TOKEN: '',
      SENTRY_DSN: 'https://abc@sentry.example.com/1\r',
      VERSION_CODE: 1,
    }),
  ).toEqual({
    SERVER_URL: 'https://example.com/fobless',
    SENTRY_DSN: 'https://abc@sentry.example.com/1',
  });
});

it.each([{}, {SERVER_URL: ''}, {SERVER_URL: 'api.example.com'}])(
  'names the server address in %j, and where to set it',
  values => {
    expect(() => readSettings(values)).toThrow(
      /^SERVER_URL must be the server's address[^;]*\.env/,
    );
  },
);
