import { afterAll, beforeEach } from 'vitest'

import { launchServer, type LaunchedServer, type LaunchOptions } from './launchServer.ts'
import { createTestClock, DEFAULT_TEST_TIME, type TestClock } from './testClock.ts'

export type TestServer = LaunchedServer & { clock: TestClock }

/**
 * Call with `await` at the top of a test file. The file's tests share the database, and the
 * clock returns to DEFAULT_TEST_TIME before each one.
 */
export async function startTestServer(options: LaunchOptions = {}): Promise<TestServer> {
  const clock = createTestClock()
  const server = await launchServer({
    ...options,
    dependencies: { clock, ...options.dependencies }
  })
  beforeEach(() => clock.set(DEFAULT_TEST_TIME))
  afterAll(() => server.stop())
  return Object.assign(server, { clock })
}
