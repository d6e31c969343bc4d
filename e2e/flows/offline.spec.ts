import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import { seedSample } from '../support/sample.ts'
import { getScreens } from '../support/screens.ts'
import { expect, test } from '../support/test.ts'

test('offline, every screen keeps its data under the banner', async ({ app, page, server, t }) => {
  test.setTimeout(400_000)
  const sample = await seedSample(server)
  await app.open()

  for (const [name, { login, params, loadedText }] of Object.entries(getScreens(sample, t))) {
    if (!loadedText) continue
    await test.step(name, async () => {
      await app.openScreen(name, { user: sample.users[login], params })
      await app.waitForQueries()
      await app.setOffline(true)

      const failedRequest = page.waitForEvent('requestfailed')
      await page
        .getByRole('button', { name: t('actions.retry') })
        .first()
        .click()
      await failedRequest
      await app.waitForQueries()

      await app.expectText(t('offline.title'))
      await app.expectText(loadedText)
      await app.setOffline(false)
    })
  }
})

test('reopening the app draws cached listings before any response', async ({
  app,
  page,
  server
}) => {
  const { title } = await createProperty(server, await createLandlord(server))
  await app.open({ user: await createUser(server) })
  await expect.poll(() => page.evaluate(() => localStorage['pugad.queries'])).toContain(title)
  await page.route(`${server.url}/**`, () => {})

  await app.restart()

  await app.expectText(title)
})

test("Explore's first screen transfers at most 200 KB", async ({ app, page, server }) => {
  const { renter } = await app.seed()
  const responseSizes = []
  page.on('requestfinished', (request) => {
    if (request.url().startsWith(server.url)) responseSizes.push(request.sizes())
  })

  await app.open({ user: renter })
  await app.expectText('to move in')
  await page.waitForLoadState('networkidle')

  const byteCount = (await Promise.all(responseSizes)).reduce(
    (sum, { responseBodySize, responseHeadersSize }) =>
      sum + responseBodySize + responseHeadersSize,
    0
  )
  console.log(`Explore transferred ${byteCount} bytes`)
  expect(byteCount).toBeLessThanOrEqual(200_000)
})
