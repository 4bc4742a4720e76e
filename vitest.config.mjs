import { defineConfig } from 'vitest/config';

const project = (name, include, timeout) => ({
  test: { name, include, testTimeout: timeout, hookTimeout: timeout, expect: { poll: { timeout: 20_000 } } },
});

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      project(
        'unit',
        ['{src,dev,modules}/**/*.test.ts', 'test/!(native|restore|server)/**/*.test.ts'],
        30_000,
      ),
      // These need a JDK, MariaDB, or root and a web server, so `npm test` leaves them out.
      project('native', ['test/native/**/*.test.ts'], 600_000),
      project('restore', ['test/restore/**/*.test.ts'], 300_000),
      project('restore-bench', ['test/restore/*.bench.ts'], 3_600_000),
      project('server', ['test/server/**/*.test.ts'], 120_000),
    ],
  },
});
