import { readFile } from 'node:fs/promises'

import { drawParagraph, renderPdf } from '../../server/src/documents/pdf.ts'
import { createInquiry } from '../../server/test/support/inquiries.ts'
import { createLeaseParties } from '../../server/test/support/leases.ts'
import { TEST_PASSWORD } from '../../server/test/support/users.ts'
import { expect, test } from '../support/test.ts'

test('an invitation link leads through sign-up to a signed lease', async ({
  app,
  page,
  server
}) => {
  const name = 'Ma. Niña Dela Peña'
  const { landlord, property } = await createLeaseParties(server)
  await app.open({ user: landlord, mode: 'managing' })
  await app.press('Tenants')
  await app.press('Invite a tenant')
  await app.expectText('Which listing?')
  await app.press(property.title)
  await app.fill('Email or mobile number', '0917 555 0142')
  await app.fill('Monthly rent', '₱12,500')
  await app.press('Sign and send invitation')
  await app.expectText('Invitation sent')

  const findLink = () => server.emails.at(-1)?.text.match(/http\S+/)?.[0]
  await expect.poll(findLink).toContain('/invite/tenant/')
  await page.goto(findLink())
  const appLink = await page.getByRole('link', { name: 'Open in Pugad' }).getAttribute('href')
  await app.open({ link: appLink.replace('pugad://', '/') })
  await app.expectText('You have an invitation')
  await app.restart()
  await app.press('Create account')
  await app.fill('Full name', name)
  await app.fill('Email or mobile number', '09175550142')
  await app.fill('Password', TEST_PASSWORD)
  await app.press('Create account')

  await app.expectText('₱12,500')
  await app.press('Accept invitation')
  await app.press('Read and sign')
  await app.press('Continue to sign')
  await app.fill('Type your full name', name)
  await app.press('Sign lease')

  await app.expectText(landlord.email)
  const { body } = await landlord.api.get(`/workspaces/${landlord.workspaceId}/tenants`)
  expect(body.items).toMatchObject([{ status: 'active', rentPhp: 12_500, tenant: { name } }])
})

test("a lease issued with the landlord's own PDF downloads unchanged", async ({
  app,
  page,
  server
}) => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const inquiry = await createInquiry(server, property.id, tenant, { stage: 'approved' })
  const buffer = await renderPdf('Own contract', (document) => drawParagraph(document, 'Terms'))
  await app.open({ user: landlord, mode: 'managing', link: `/inquiries/${inquiry.id}` })
  await app.press('Issue lease')

  const fileChooser = page.waitForEvent('filechooser')
  await app.press('Use my own PDF')
  await (await fileChooser).setFiles({ name: 'kontrata.pdf', mimeType: 'application/pdf', buffer })
  await app.expectText('kontrata.pdf')
  await app.press('Sign and send lease')
  await app.press("The landlord's own PDF")
  const download = page.waitForEvent('download')
  await app.press('Save or share')

  expect((await readFile(await (await download).path())).equals(buffer)).toBe(true)
})
