import { expect, test, vi } from 'vitest'

import { seedSampleContent } from '../../dev/seed/sampleContent.ts'
import { ensureTestLogins } from '../../dev/testLogins.ts'
import { Database } from '../../src/database/database.ts'
import { createSession } from '../../src/modules/accounts/sessions.ts'
import { createApiClient } from '../support/apiClient.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()
await seedSampleContent(server.context)
const { landlord } = await ensureTestLogins(server.context)
const token = await createSession(server.context, landlord.id)
const api = createApiClient(() => server.url, token)
const workspaceId = landlord.workspaces[0].id
const { id: communityId } = await server.context.db.selectOne(
  'SELECT community_id AS id FROM posts GROUP BY community_id ORDER BY COUNT(*) DESC LIMIT 1'
)

async function countQueries(path, limit) {
  const selectAll = vi.spyOn(Database.prototype, 'selectAll')
  const { body } = await api.get(path, { limit }).expect(200)
  const queryCount = selectAll.mock.calls.length
  selectAll.mockRestore()
  return { queryCount, itemCount: body.items.length }
}

test.each([
  ['search', '/properties'],
  ['inbox', `/conversations?workspaceId=${workspaceId}`],
  ['board', `/workspaces/${workspaceId}/inquiries?stage=applied`],
  ['bills', `/workspaces/${workspaceId}/bills`],
  ['tenants', `/workspaces/${workspaceId}/tenants`],
  ['feed', `/communities/${communityId}/feed?filter=listings`]
])('the query count of %s does not grow with the page', async (_name, path) => {
  const smallPage = await countQueries(path, 1)
  const largePage = await countQueries(path, 50)

  expect(largePage.itemCount).toBeGreaterThan(smallPage.itemCount)
  expect(largePage.queryCount).toBe(smallPage.queryCount)
})
