import { expect, test } from 'vitest'

import { MAX_TEMPLATE_COUNT } from '../../src/rules/assistant.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember } from '../support/users.ts'

const server = await startTestServer()

function postTemplate(member, title = 'Directions') {
  return member.api.post(`/workspaces/${member.workspaceId}/templates`, {
    title,
    body: 'Turn left.'
  })
}

async function listTemplates(member, query = {}) {
  return (await member.api.get(`/workspaces/${member.workspaceId}/templates`, query)).body
}

test('templates are paged oldest first', async () => {
  const landlord = await createLandlord(server)
  for (const title of ['First', 'Second', 'Third']) await postTemplate(landlord, title)

  const firstPage = await listTemplates(landlord, { limit: 2 })
  const secondPage = await listTemplates(landlord, { cursor: firstPage.nextCursor })

  expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual([
    'First',
    'Second',
    'Third'
  ])
})

test('an edit is stored', async () => {
  const landlord = await createLandlord(server)
  const { body: template } = await postTemplate(landlord)

  await landlord.api.patch(`/templates/${template.id}`, { body: 'Turn right.' })

  expect((await listTemplates(landlord)).items).toEqual([{ ...template, body: 'Turn right.' }])
})

test('a deleted template leaves the list', async () => {
  const landlord = await createLandlord(server)
  const { body: template } = await postTemplate(landlord)

  await landlord.api.delete(`/templates/${template.id}`)

  expect((await listTemplates(landlord)).items).toEqual([])
})

test('an agent reads templates and cannot change them', async () => {
  const landlord = await createLandlord(server)
  const { body: template } = await postTemplate(landlord)
  const agent = await createMember(server, landlord.workspaceId, 'agent')

  expect((await listTemplates(agent)).items).toEqual([template])
  expect((await postTemplate(agent)).status).toBe(403)
  expect((await agent.api.delete(`/templates/${template.id}`)).status).toBe(403)
})

test("another workspace's template is 404", async () => {
  const { body: template } = await postTemplate(await createLandlord(server))
  const outsider = await createLandlord(server)

  expect((await outsider.api.patch(`/templates/${template.id}`, { body: 'Hi' })).status).toBe(404)
})

test('a template past the limit is refused', async () => {
  const landlord = await createLandlord(server)
  for (let index = 0; index < MAX_TEMPLATE_COUNT; index++) await postTemplate(landlord)

  expect((await postTemplate(landlord)).body.code).toBe('template_limit_reached')
})
