import { execFileSync } from 'node:child_process'

import { defineConfig } from '@playwright/test'

import type { Options } from './support/test.ts'

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome'
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim()
  )
}

const phoneViewport = { width: 390, height: 844 }

export default defineConfig<Options>({
  outputDir: '../build/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // Not Manila, so that a date formatted in the phone's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu', '--font-render-hinting=none']
    }
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { viewport: phoneViewport } },
    { name: 'regular', testDir: 'screenshots', use: { viewport: phoneViewport } },
    {
      name: 'small',
      testDir: 'screenshots',
      use: { viewport: { width: 320, height: 640 }, language: 'fil' }
    }
  ]
})
