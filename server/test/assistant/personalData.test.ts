import { expect, test } from 'vitest'

import { assistantModule } from '../../src/modules/assistant/module.ts'
import { createFaq, CURFEW_FAQ } from '../support/assistant.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember } from '../support/users.ts'

const TEMPLATE = { title: 'Contact', body: 'Call Cora' }
const CONTENT = { faqs: [CURFEW_FAQ], templates: [TEMPLATE], officeHours: [{ day: 1 }] }

const server = await startTestServer()

async function createOwnerWithContent() {
  const owner = await createLandlord(server)
  const officeHours = [{ day: 1, open: '09:00', close: '18:00' }]
  await createFaq(server, owner)
  await owner.api.post(`/workspaces/${owner.workspaceId}/templates`, TEMPLATE)
  await owner.api.put(`/workspaces/${owner.workspaceId}/office-hours`, { officeHours })
  return owner
}

function exportData(user) {
  return assistantModule.exportUserData(server.context, user.id)
}

function eraseData(user) {
  return assistantModule.listeners.userErased(server.context, { userId: user.id })
}

test("an owner's export has the workspace's FAQs, templates and office hours", async () => {
  expect(await exportData(await createOwnerWithContent())).toMatchObject(CONTENT)
})

test("erasing the owner deletes the workspace's content", async () => {
  const owner = await createOwnerWithContent()

  await eraseData(owner)

  expect(await exportData(owner)).toEqual({ faqs: [], templates: [], officeHours: [] })
})

test("erasing another member keeps the workspace's content", async () => {
  const owner = await createOwnerWithContent()

  await eraseData(await createMember(server, owner.workspaceId, 'admin'))

  expect(await exportData(owner)).toMatchObject(CONTENT)
})
