import {SourceMap, type SourceMapping} from 'node:module';
import type {Bundle} from './buildBundle';

/** The innermost package of a path, or else its first folder. */
const packageOf = (source: string): string =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ??
  source.replace(/\/.*/, '/');

/** Characters by package, largest first. Metro gives each minified module a line of its own. */
export function packageSizes({code, map}: Bundle): [string, number][] {
  const sourceMap = new SourceMap(map);
  const sizes = new Map<string, number>();
  code.split('\n').forEach(({length}, line) => {
    const entry: Partial<SourceMapping> = sourceMap.findEntry(line, length / 2);
    const source = entry.generatedLine === line && entry.originalSource;
    const name = source ? packageOf(source) : '(JSON and unmapped code)';
    sizes.set(name, (sizes.get(name) ?? 0) + length);
  });
  return [...sizes].sort(([, a], [, b]) => b - a);
}
