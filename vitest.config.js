import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/src/**/*.test.ts', 'server/src/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 60_000, interval: 100 } },
    // Every file starts its own server and database, so files can share loaded modules.
    isolate: false,
    // Vitest would leave a core idle, and these tests also wait on ffmpeg and the disk.
    maxWorkers: '100%',
  },
});
