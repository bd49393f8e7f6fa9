import {readFileSync, statSync} from 'node:fs';
import type {SourceMapPayload} from 'node:module';
import {isAbsolute, join, relative} from 'node:path';
import {hermesc, reactNative, ROOT} from './tools';

export const PLATFORMS = ['android', 'ios'] as const;

export interface Bundle {
  code: string;
  /** Its sources are paths from the repository's root. */
  map: SourceMapPayload;
}

/** Builds as a release does, but minified, so that sizes leave comments out. */
export function buildBundle(
  platform: (typeof PLATFORMS)[number],
  folder: string,
): Bundle & {bytecodeBytes: number} {
  const script = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${join(folder, `${platform}-assets`)}`,
  );
  hermesc(
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecode}`,
    script,
  );

  const map: SourceMapPayload = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  const sources = map.sources.map(source =>
    isAbsolute(source) ? relative(ROOT, source).replaceAll('\\', '/') : source,
  );
  return {
    code: readFileSync(script, 'utf8'),
    map: {...map, sources},
    bytecodeBytes: statSync(bytecode).size,
  };
}
