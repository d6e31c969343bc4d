import type { Clock } from '../../src/adapters/clock.ts'

export type TestClock = Clock & {
  set: (instant: string | Date) => void
  advance: (durationMs: number) => void
}

/** Monday 2027-01-11, 10:00 in Manila. */
export const DEFAULT_TEST_TIME = '2027-01-11T02:00:00Z'

export function createTestClock(): TestClock {
  let timestamp = Date.parse(DEFAULT_TEST_TIME)
  return {
    now: () => new Date(timestamp),
    set(instant) {
      timestamp = new Date(instant).getTime()
    },
    advance(durationMs) {
      timestamp += durationMs
    }
  }
}
