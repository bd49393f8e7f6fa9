import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildBundle, PLATFORMS} from './bundles/buildBundle';
import {findLeaks} from './bundles/findLeaks';
import {findUnlinked} from './bundles/findUnlinked';
import {packageSizes} from './bundles/packageSizes';

const LARGEST_SHOWN = 12;

const kB = (bytes: number) =>
  `${Math.round(bytes / 1000).toLocaleString('en')} kB`;

const folder = mkdtempSync(join(tmpdir(), 'fobless-bundles-'));
try {
  const faults = findUnlinked(folder);
  for (const platform of PLATFORMS) {
    const bundle = buildBundle(platform, folder);
    console.log(
      `${platform}: ${kB(bundle.code.length)} of JavaScript, ${kB(bundle.bytecodeBytes)} as Hermes bytecode`,
    );
    for (const [name, size] of packageSizes(bundle).slice(0, LARGEST_SHOWN)) {
      console.log(`${kB(size).padStart(10)}  ${name}`);
    }
    faults.push(
      ...findLeaks(bundle).map(leak => `The ${platform} bundle holds ${leak}.`),
    );
  }
  if (faults.length > 0) {
    console.error(faults.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(
      'Every native library is linked, and neither bundle holds development, test, server or unit code, or the test login.',
    );
  }
} finally {
  rmSync(folder, {recursive: true, force: true});
}
