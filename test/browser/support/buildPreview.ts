import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Makes a production build of the preview, in a folder that lasts as long as this process. */
export function buildPreview(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'fobless-preview-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  // In a process of its own, because Jest cannot load Vite, an ES module.
  const script = require.resolve('../../../dev/preview/build.ts');
  execFileSync(process.execPath, ['--import', 'tsx', script, folder], {
    stdio: 'inherit',
  });
  return folder;
}
