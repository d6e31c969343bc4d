import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord, createUser } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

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
