import type { Page } from '@playwright/test'

type Point = { x: number; y: number }

const STEP_COUNT = 8

/** Moves one finger for each `[start, end]` pair, all at once. */
export async function moveFingers(page: Page, paths: [Point, Point][]): Promise<void> {
  const devTools = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT
    }))
    const type = step === 0 ? 'touchStart' : 'touchMove'
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
