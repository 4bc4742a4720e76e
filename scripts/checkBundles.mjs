// Fails if a phone bundle, as exported by `npm run build:phones`, holds anything from dev/ or test/.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

for (const platform of ['ios', 'android']) {
  const folder = join(import.meta.dirname, '../dist/_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), 'utf8')));
  const sources = texts.flatMap((text) => JSON.parse(text).sources);

  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map does not name the app`);
  const strays = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
