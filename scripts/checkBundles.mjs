// Checks the phone bundles that `npm run build:phones` exports: each holds nothing from dev/ or test/, and
// compiles to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const root = join(import.meta.dirname, '..');

function hermesCompiler() {
  const system = { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform];
  const program = join(root, `node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`);
  // For Linux it is built for x86-64 only, so Expo's own bytecode step would fail on Arm.
  return process.platform === 'linux' && process.arch !== 'x64' ? ['qemu-x86_64', program] : [program];
}

async function check(platform) {
  const folder = join(root, 'dist/_expo/static/js', platform);
  const names = (await readdir(folder)).filter((name) => name.endsWith('.js'));
  assert.equal(names.length, 1, `Expected one ${platform} bundle`);
  const bundle = join(folder, names[0]);

  const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map does not name the app`);
  const strays = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);

  const bytecode = bundle.replace(/js$/, 'hbc');
  const [program, ...options] = [...hermesCompiler(), '-O', '-w', '-emit-binary', '-out', bytecode, bundle];
  await promisify(execFile)(program, options);
  const megabytes = ((await stat(bytecode)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/; ${megabytes} MB of bytecode`);
}

await Promise.all(['ios', 'android'].map(check));
