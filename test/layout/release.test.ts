import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import app from '../../app.json';
import { version } from '../../package.json';

test('the app, its native module and the changelog name one version', () => {
  expect(app.expo.version).toBe(version);
  expect(/^## (.*)/m.exec(readFileSync('CHANGELOG.md', 'utf8'))[1]).toBe(version);
  for (const file of ['android/build.gradle', 'ios/PanelLink.podspec']) {
    expect(readFileSync(`modules/panel-link/${file}`, 'utf8')).toContain(`'${version}'`);
  }
});
