import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['test/system/**/*.test.ts'],
    globalSetup: ['test/system/buildRelease.ts'],
    setupFiles: ['test/support/setup.ts'],
    expect: { poll: { timeout: 80_000, interval: 100 } },
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 180_000
  }
})
