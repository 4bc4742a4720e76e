import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const { CI, CHROMIUM, PATH = '', PORT, SKIP_BUILD } = process.env;

// Not 8081, where any React Native project's Metro may be running.
const port = PORT || '18081';

const cores = Math.min(4, availableParallelism());

const chromiumOnPath = PATH.split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find((path) => existsSync(path));

const launchWith = (...flags: string[]) => ({
  executablePath: CHROMIUM ?? chromiumOnPath,
  args: ['--disable-gpu', '--disable-quic', ...flags],
});

const forFlows = {
  sharesContext: true,
  // Tabs and frames share a process, and with it compiled code. None lasts long enough to repay V8's optimiser.
  launchOptions: launchWith(
    '--process-per-site',
    '--renderer-process-limit=1',
    '--disable-site-isolation-trials',
    '--js-flags=--no-turbofan --min-semi-space-size=32',
  ),
};

// Colours are the same in every layout, so only the phone is captured in both schemes.
const layouts = {
  phone: { deviceScaleFactor: 2, capturesDark: true },
  narrow: { viewport: { width: 320, height: 568 } },
  'large-text': { textScale: 2 },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 1180, height: 820 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  chinese: { captureLanguage: 'zh-CN' },
};

const bench = { testMatch: '*.bench.ts', timeout: 600_000 };

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  // A flow spends part of its time waiting for the app's timers.
  workers: cores + 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: launchWith(),
  },
  projects: [
    { name: 'flows', testDir: 'test/flows', testMatch: '*.spec.ts', use: forFlows },
    // The screens' rows mostly wait on the emulated link. The helper's load the disk, so they run alone.
    { ...bench, name: 'bench', testDir: 'test/bench', testIgnore: 'helper/*', workers: '75%' },
    { ...bench, name: 'bench-helper', testDir: 'test/bench/helper', workers: 1, dependencies: ['bench'] },
    ...Object.entries(layouts).map(([name, use]) => ({
      name,
      testDir: 'test/scenes',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
      workers: cores,
      use,
    })),
  ],
  webServer: {
    command: SKIP_BUILD ? 'npm run serve:web' : 'npm run preview',
    env: { PORT: port },
    port: Number(port),
    reuseExistingServer: Boolean(PORT) && !CI,
    timeout: 900_000,
  },
});
