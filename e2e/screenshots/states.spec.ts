import type { Page } from '@playwright/test'

import { createApiGate } from '../support/apiGate.ts'
import type { AppDriver } from '../support/appDriver.ts'
import { findOverflowingText } from '../support/overflow.ts'
import { waitForPdf } from '../support/pdf.ts'
import { seedSample } from '../support/sample.ts'
import { getScreens, type Login } from '../support/screens.ts'
import { expect, test } from '../support/test.ts'

const LARGE_TEXT_SCALE = 1.3
// These states have no image and no toast to wait for.
const SETTLE_MS = 50
const PDF_SCREENS = ['PdfViewer', 'SignLease']

const LOGINS_BY_TOUR: Record<string, Login[]> = {
  renting: ['guest', 'renter', 'newRenter', 'newTenant'],
  managing: ['landlord'],
  'team and moderation': ['admin', 'agent', 'moderator']
}

/** `SCREENS=Bill,Pay` limits the tour to those screens. */
function isSelected(name: string): boolean {
  return process.env.SCREENS?.split(',').includes(name) ?? true
}

async function captureLargeText(app: AppDriver, page: Page, name: string): Promise<void> {
  if (PDF_SCREENS.includes(name)) await waitForPdf(page)
  await app.setTextScale(LARGE_TEXT_SCALE)
  await app.capture(`states/${name}-large-text`, 400)
  expect.soft(await findOverflowingText(page), `Overflow on ${name}`).toEqual([])
  await app.setTextScale(1)
}

for (const [tourName, logins] of Object.entries(LOGINS_BY_TOUR)) {
  test(`every state of the ${tourName} screens`, async ({ app, page, server, t }) => {
    test.setTimeout(600_000)
    const sample = await seedSample(server)
    const gate = createApiGate(page, server.url)
    const retryButton = page.getByRole('button', { name: t('actions.retry') })
    await app.open()

    for (const [name, { login, params, loadedText }] of Object.entries(getScreens(sample, t))) {
      if (!logins.includes(login) || !isSelected(name)) continue
      const openScreen = () => app.openScreen(name, { user: sample.users[login], params })

      await test.step(name, async () => {
        if (!loadedText) {
          await openScreen()
          return captureLargeText(app, page, name)
        }
        await gate.hold()
        await openScreen()
        await expect(page.getByRole('progressbar', { name: t('loading') }).first()).toBeVisible()
        await app.capture(`states/${name}-loading`, SETTLE_MS)

        await gate.fail()
        await app.expectText(t('offline.loadFailed'))
        await app.capture(`states/${name}-error`, SETTLE_MS)

        await gate.open()
        await retryButton.first().click()
        await app.expectText(loadedText)
        await app.waitForQueries()
        await expect.soft(retryButton, `One Retry reloads all of ${name}`).toHaveCount(0)
        await captureLargeText(app, page, name)

        await app.setOffline(true)
        await app.expectText(t('offline.title'))
        await app.expectText(loadedText)
        await app.capture(`states/${name}-offline`, SETTLE_MS)
        await app.setOffline(false)
      })
    }
  })
}
