// Bundles each src/pages/<name>/main.ts into one HTML string, for a web view that has no network.
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { writeIfChanged } from './writeIfChanged.mjs';

const pagesFolder = join(import.meta.dirname, '../src/pages');
const outputFolder = join(pagesFolder, 'generated');
const policy = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

const entryOf = (name) => join(pagesFolder, name, 'main.ts');

async function buildPage(name) {
  const { outputFiles } = await build({
    entryPoints: [entryOf(name)],
    bundle: true,
    minify: true,
    target: ['safari16', 'chrome90'],
    loader: { '.ttf': 'dataurl' },
    outdir: outputFolder,
    write: false,
  });
  const output = (extension) => outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  // A comment opener inside a script can hide the script's end from the HTML parser.
  const script = output('.js').replaceAll('<!--', '\\x3C!--');
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${output('.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;
  writeIfChanged(join(outputFolder, `${name}.ts`), `export const html: string = ${JSON.stringify(html)};\n`);
}

const names = (await readdir(pagesFolder)).filter((name) => existsSync(entryOf(name)));
await Promise.all(names.map(buildPage));
