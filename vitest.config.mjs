import { defaultExclude, defineConfig } from 'vitest/config';

const project = (name, include, timeout, options) => ({
  test: {
    name,
    include,
    testTimeout: timeout,
    hookTimeout: timeout,
    expect: { poll: { timeout: 20_000 } },
    setupFiles: 'test/support/vitestSetup.ts',
    restoreMocks: true,
    unstubGlobals: true,
    ...options,
  },
});

// These mock the phone's modules, so each file loads its own. The others share theirs, which is far quicker.
const mocking = ['src/device/*.test.ts', 'dev/{metroAddress,transport/expoFetchTransport}.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      project(
        'unit',
        ['{src,dev,modules}/**/*.test.ts', 'test/!(native|restore|server)/**/*.test.ts'],
        30_000,
        {
          isolate: false,
          exclude: [...defaultExclude, ...mocking],
        },
      ),
      project('device', mocking, 30_000),
      // These need a JDK, MariaDB, or root and a web server, so `npm test` leaves them out.
      project('native', ['test/native/**/*.test.ts'], 600_000),
      project('restore', ['test/restore/**/*.test.ts'], 300_000),
      project('restore-bench', ['test/restore/*.bench.ts'], 3_600_000),
      project('server', ['test/server/**/*.test.ts'], 120_000),
    ],
  },
});
