import {loadVite, viteConfig} from './viteConfig';

// Makes a production build of the preview in the folder named by the first argument.
process.env.NODE_ENV = 'production';
const target = {build: {outDir: process.argv[2], emptyOutDir: false}};
void loadVite().then(({build, mergeConfig}) =>
  build(mergeConfig(viteConfig('production'), target)),
);
