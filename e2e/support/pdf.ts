import type { Page } from '@playwright/test'

export async function waitForPdf(page: Page): Promise<void> {
  await page.getByTitle('PDF').waitFor()
  // Chromium's PDF plugin exposes no event for its first paint.
  await page.waitForTimeout(2500)
}
