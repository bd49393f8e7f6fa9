import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {dependencies} from '../../package.json';
import {PLATFORMS} from './buildBundle';
import {reactNative, ROOT} from './tools';

/** What the app's own native module is compiled against. */
const OWN_SPECS = ['NativeFoblessPhoneSpec.java', 'FoblessSpec-generated.mm'];

interface Autolinking {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const hasNativeCode = (library: string) =>
  readdirSync(join(ROOT, 'node_modules', library)).some(file =>
    file.endsWith('.podspec'),
  );

/** Runs autolinking and codegen, and names what either left out. */
export function findUnlinked(folder: string): string[] {
  const linked: Autolinking = JSON.parse(reactNative('config'));
  const unlinked = Object.keys(dependencies)
    .filter(library => library !== 'react-native' && hasNativeCode(library))
    .flatMap(library =>
      PLATFORMS.filter(
        platform => !linked.dependencies[library]?.platforms[platform],
      ).map(platform => `${library} is not linked on ${platform}.`),
    );

  reactNative('codegen', `--outputPath=${folder}`);
  const generated = readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  }).map(file => basename(file));
  const missing = OWN_SPECS.filter(spec => !generated.includes(spec));
  return [...unlinked, ...missing.map(spec => `Codegen wrote no ${spec}.`)];
}
