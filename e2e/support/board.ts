import { expect, type Locator, type Page } from '@playwright/test'

const LONG_PRESS_MS = 700
const DROP_X = 150
const EDGE_MARGIN = 6

export function getColumn(page: Page, stageLabel: string): Locator {
  return page.getByRole('group', { name: stageLabel, exact: true })
}

/** Long-presses the renter's card and leaves the button down. Returns the pointer's y. */
export async function liftCard(page: Page, renterName: string): Promise<number> {
  const name = page.getByRole('group').getByText(renterName, { exact: true })
  await name.hover()
  const { y = 0 } = (await name.boundingBox()) ?? {}
  await page.mouse.down()
  await page.waitForTimeout(LONG_PRESS_MS)
  return y
}

/** Holds the lifted card at an edge until the board has scrolled `column` under DROP_X. */
export async function dragToColumn(page: Page, column: Locator, y: number): Promise<void> {
  const { width: viewportWidth = 0 } = page.viewportSize() ?? {}
  const getColumnX = async (): Promise<number> => (await column.boundingBox())?.x ?? NaN
  const isUnderPointer = async (): Promise<boolean> => {
    const x = await getColumnX()
    return x >= 0 && x < DROP_X
  }
  await expect(async () => {
    const edgeX = (await getColumnX()) > DROP_X ? viewportWidth - EDGE_MARGIN : EDGE_MARGIN
    await page.mouse.move(edgeX, y, { steps: 4 })
    await expect
      .poll(isUnderPointer, { intervals: [50], timeout: 6000 })
      .toBe(true)
      .finally(() => page.mouse.move(DROP_X, y))
    // A slow machine can scroll once more before the pointer leaves the edge.
    await page.waitForTimeout(300)
    expect(await isUnderPointer()).toBe(true)
  }).toPass({ timeout: 40_000 })
}

export async function dragCard(page: Page, renterName: string, stageLabel: string): Promise<void> {
  await dragToColumn(page, getColumn(page, stageLabel), await liftCard(page, renterName))
  await page.mouse.up()
}
