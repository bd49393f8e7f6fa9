import {build} from 'vite';
import {viteConfig} from './viteConfig';

// Makes a production build of the preview in the folder named by the first argument.
process.env.NODE_ENV = 'production';
const config = viteConfig('production');
void build({
  ...config,
  build: {...config.build, outDir: process.argv[2], emptyOutDir: false},
});
