import {TEST_LOGIN} from '../../dev/testLogin';
import {findLeaks} from './findLeaks';

const bundleOf = (sources: string[], code = '') =>
  ({code, map: {sources}}) as any;

it('passes the app, its adapters, the protocol and libraries', () => {
  const sources = [
    '__prelude__',
    'index.js',
    'src/App.tsx',
    'platform/native/clock.ts',
    'protocol/unit/frames.ts',
    'node_modules/some-library/dev/index.js',
    'node_modules/@sentry/react-native/dist/js/replay/mobilereplay.js',
  ];
  expect(findLeaks(bundleOf(sources))).toEqual([]);
});

it.each([
  'dev/standins/FakeRadio.ts',
  'test/doubles/KeychainDouble.ts',
  'server/main.ts',
  'unit/index.ts',
  'node_modules/@fobless/unit/index.ts',
  'src/key/proximity.test.ts',
  '../elsewhere/src/App.tsx',
  'node_modules/@reduxjs/toolkit/dist/cjs/redux-toolkit.production.min.cjs',
  'node_modules/@sentry/replay/build/npm/esm/index.js',
])('finds %s', source => {
  expect(findLeaks(bundleOf(['index.js', source]))).toEqual([source]);
});

it('finds a test login that was pasted into shipped code', () => {
  const code = `var p="${TEST_LOGIN.password}"`;
  expect(findLeaks(bundleOf(['src/App.tsx'], code))).toEqual([
    "the test login's password",
  ]);
});
