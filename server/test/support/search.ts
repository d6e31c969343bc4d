import type { LaunchedServer } from './launchServer.ts'
import { createProperty, type PropertyOverrides } from './properties.ts'
import { createLandlord } from './users.ts'

export const QUEZON_CITY_CODE = '1381300000'

/** Creates one published listing for each key, titled by that key, in the order given. */
export async function createListings(
  server: LaunchedServer,
  overridesByTitle: Record<string, PropertyOverrides>
): Promise<void> {
  const landlord = await createLandlord(server)
  for (const [title, overrides] of Object.entries(overridesByTitle)) {
    await createProperty(server, landlord, { title, ...overrides })
  }
}

/** Makes every listing a draft, so that a test's search sees only its own. */
export async function unpublishListings({ context }: LaunchedServer): Promise<void> {
  await context.db.execute("UPDATE properties SET status = 'draft'")
  await context.db.execute('DELETE FROM property_search')
}

export async function searchTitles(server: LaunchedServer, query: object = {}): Promise<string[]> {
  const { body } = await server.api.get('/properties', query).expect(200)
  return body.items.map(({ title }: { title: string }) => title)
}
