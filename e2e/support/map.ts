import type { Page } from '@playwright/test'

/** Drags the Explore map sideways by `distance` points, from a spot that no control covers. */
export async function dragMap(page: Page, distance: number): Promise<void> {
  const start = { x: distance > 0 ? 20 : 300, y: 215 }
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  await page.mouse.move(start.x + distance, start.y, { steps: 4 })
  await page.mouse.up()
}
