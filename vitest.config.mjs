import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,modules}/**/*.test.ts', 'test/{contract,faults,recordings}/**/*.test.ts'],
    testTimeout: 30_000,
  },
});
