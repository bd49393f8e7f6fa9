import {TEST_LOGIN} from '../../dev/testLogin';
import type {Bundle} from './buildBundle';

/** All that a bundle may be made of. The bundler adds `__prelude__` and its like. */
const SHIPPED =
  /^((src|platform|protocol)\/|node_modules\/(?!@fobless\/)|(index\.js|app\.json|__\w+__|require-.*)$)/;
const OWN_TEST = /^(?!node_modules\/).*\.test\.tsx?$/;
/** What metro.config.js leaves out, and a library's next version may bring back. */
const DEAD_WEIGHT =
  /\/(@reduxjs\/toolkit\/.*\.cjs$|@sentry[^/]*\/(replay|feedback))/;

/** Names whatever a bundle holds that must not ship. */
export function findLeaks({code, map}: Bundle): string[] {
  const strays = map.sources.filter(
    source =>
      !SHIPPED.test(source) ||
      OWN_TEST.test(source) ||
      DEAD_WEIGHT.test(source),
  );
  const logins = Object.entries(TEST_LOGIN)
    .filter(([, value]) => code.includes(value))
    .map(([part]) => `the test login's ${part}`);
  return [...strays, ...logins];
}
