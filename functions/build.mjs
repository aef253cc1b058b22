// Usage: node functions/build.mjs <entry point> <output directory>
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';

const [entryPoint, outputDirectory] = process.argv.slice(2);

// The Functions runtime loads these two itself, so they stay outside the bundle.
const external = ['firebase-admin', 'firebase-functions'];

await build({
  entryPoints: [entryPoint],
  outfile: join(outputDirectory, 'index.js'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  sourcemap: true,
  external,
});

const {dependencies} = JSON.parse(
  readFileSync(new URL('package.json', import.meta.url), 'utf8'),
);
const manifest = {
  name: 'servitakt-functions',
  private: true,
  main: 'index.js',
  engines: {node: '22'},
  dependencies: Object.fromEntries(
    external.map(name => [name, dependencies[name]]),
  ),
};
writeFileSync(
  join(outputDirectory, 'package.json'),
  JSON.stringify(manifest, null, 2),
);
