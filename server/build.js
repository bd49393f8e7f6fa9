const {buildSync} = require('esbuild');
const {dependencies} = require('./package.json');

buildSync({
  absWorkingDir: __dirname,
  entryPoints: {main: 'main.ts', cli: 'cli/main.ts'},
  outdir: 'dist',
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The protocol is TypeScript, so it is compiled in. Packages load from node_modules.
  external: Object.keys(dependencies).filter(
    name => !name.startsWith('@fobless/'),
  ),
});
