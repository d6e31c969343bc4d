import { expect, test } from 'vitest'

import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)

async function fetchPage(overrides = {}) {
  const property = await createProperty(server, landlord, overrides)
  const { text, status } = await server.api.get(`/listings/${property.id}`)
  return { property, text, status }
}

test('the page links to the listing in the app', async () => {
  const { property, text } = await fetchPage()

  expect(text).toContain(`href="pugad://listings/${property.id}">Open in Pugad`)
})

test('a link preview gets the cover photo and the price', async () => {
  const { property, text } = await fetchPage()

  expect(text).toContain(`<meta property="og:image" content="${property.photos[0]}" />`)
  expect(text).toMatch(/og:description" content="[^"]*₱5,000/)
})

test('markup in a title is text on the page', async () => {
  const { text } = await fetchPage({ title: '<script>"A" & B ]]>' })

  expect(text).toContain('<h1>&lt;script&gt;&quot;A&quot; &amp; B ]]&gt;</h1>')
  expect(text).not.toContain('<script>')
})

test('a listing that is vacant later gives the date', async () => {
  const { text } = await fetchPage({ availableFrom: '2027-03-01' })

  expect(text).toContain('Available from March 1, 2027')
})

test.each(['draft', 'review', 'paused'])('a %s listing gets a 404 page', async (status) => {
  const page = await fetchPage({ status, title: 'Unlisted title' })

  expect(page.status).toBe(404)
  expect(page.text).not.toContain('Unlisted title')
})

test('a mangled link gets the 404 page', async () => {
  const { text } = await server.api.get('/listings/ñ-123').expect(404)

  expect(text).toContain("This listing isn't available")
})
