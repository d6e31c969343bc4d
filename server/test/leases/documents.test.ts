import { createHash } from 'node:crypto'

import { extractText } from 'unpdf'
import { expect, test } from 'vitest'

import { drawParagraph, renderPdf } from '../../src/documents/pdf.ts'
import { DAY_MS } from '../../src/rules/calendar.ts'
import { MAX_LEASE_FILE_BYTES } from '../../src/rules/leases.ts'
import {
  acceptInvitation,
  createLease,
  createLeaseParties,
  DEFAULT_LEASE_TERMS,
  sendInvitation,
  signLease
} from '../support/leases.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()
const ownPdf = await renderPdf('Own contract', (document) => drawParagraph(document, 'Terms'))

async function createUnsignedLease({ name = 'Bea Santos', terms = {}, listing = {} } = {}) {
  const { landlord, property } = await createLeaseParties(server, listing)
  const tenant = await createUser(server, { name })
  const { id } = await createLease(server, property.id, tenant, { ...terms, status: 'invited' })
  return { landlord, property, tenant, id }
}

async function downloadPdf(user, leaseId) {
  return (await user.api.get(`/leases/${leaseId}/pdf`).responseType('blob').expect(200)).body
}

async function extractPdfText(bytes) {
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text
}

async function readPdfText(user, leaseId) {
  return extractPdfText(await downloadPdf(user, leaseId))
}

function uploadFile(landlord, bytes) {
  const request = landlord.api.post(`/workspaces/${landlord.workspaceId}/lease-files`)
  return request.attach('file', bytes, 'lease.pdf')
}

test("the tenant's name and the rent appear exactly in the PDF's text", async () => {
  const name = 'Ma. Niña Dela Peña'
  const { tenant, id } = await createUnsignedLease({ name, terms: { rentPhp: 12_500 } })

  const text = await readPdfText(tenant, id)

  expect(text).toContain(name)
  expect(text).toContain('₱12,500')
})

test.each(['李明 😀', 'محمد علي', 'प्रिया शर्मा', '김민준', 'W'.repeat(100)])(
  'a tenant named %s can sign',
  async (name) => {
    const { tenant, id } = await createUnsignedLease({ name })

    expect((await signLease(tenant, id)).status).toBe(200)
  }
)

test('the longest house rules are printed in full', async () => {
  const rules = `${'Keep quiet.\n'.repeat(240)}The last rule.`
  const { tenant, id } = await createUnsignedLease({ listing: { rules } })

  expect(await readPdfText(tenant, id)).toContain('The last rule.')
})

test('house rules edited after issue stay out of the lease', async () => {
  const { landlord, property, tenant, id } = await createUnsignedLease()

  await landlord.api.patch(`/properties/${property.id}`, { rules: 'No cooking.' }).expect(200)

  expect(await readPdfText(tenant, id)).not.toContain('No cooking.')
})

test('the preview shows the typed terms and no signature', async () => {
  const { landlord, property } = await createLeaseParties(server)
  const query = { ...DEFAULT_LEASE_TERMS, rentPhp: 4321 }

  const request = landlord.api.get(`/properties/${property.id}/lease-preview`, query)
  const text = await extractPdfText((await request.responseType('blob')).body)

  expect(text).toContain('₱4,321')
  expect(text).not.toContain('Signed')
})

test('signing activates the lease and records the signature', async () => {
  const { tenant, id } = await createUnsignedLease()

  expect((await signLease(tenant, id, 'bea santos')).body).toMatchObject({
    status: 'active',
    tenantSignedAt: '2027-01-11T02:00:00.000Z',
    document: { tenantSignature: 'bea santos' }
  })
})

test('the signed PDF shows the signing time in Manila', async () => {
  const { tenant, id } = await createUnsignedLease()
  server.clock.set('2027-01-12T16:30:00Z')

  await signLease(tenant, id)

  expect(await readPdfText(tenant, id)).toContain('Signed January 13, 2027, 12:30 AM')
})

test('signing notifies the landlord', async () => {
  const { landlord, tenant, id } = await createUnsignedLease()

  await signLease(tenant, id)

  const titles = (await listNotifications(server, landlord.id)).map(({ title }) => title)
  expect(titles).toContain('Bea Santos signed the lease')
})

test("another person's name is not a signature", async () => {
  const { tenant, id } = await createUnsignedLease()

  const response = await signLease(tenant, id, 'Ana Lopez')

  expect(response.body.fieldCodes).toEqual({ fullName: 'lease_signature_mismatch' })
})

test('the landlord cannot sign for the tenant', async () => {
  const { landlord, tenant, id } = await createUnsignedLease()

  expect((await signLease(landlord, id, tenant.name)).status).toBe(403)
})

test('signing twice at once signs once', async () => {
  const { tenant, id } = await createUnsignedLease()

  const responses = await Promise.all([signLease(tenant, id), signLease(tenant, id)])

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('a lease cannot be signed after its hold, even before the job runs', async () => {
  const { tenant, id } = await createUnsignedLease()

  server.clock.advance(14 * DAY_MS)

  expect((await signLease(tenant, id)).body.code).toBe('lease_not_signable')
})

test('the signed file keeps its stored SHA-256 through later changes', async () => {
  const { landlord, tenant, id } = await createUnsignedLease()
  const { body: lease } = await signLease(tenant, id)

  await landlord.api.patch(`/leases/${id}`, { unitLabel: 'Bed 9' }).expect(200)
  await landlord.api.post(`/leases/${id}/early-end`, { endDate: '2027-03-31' }).expect(200)
  server.clock.advance(2 * DAY_MS)
  await server.runJob('delete-unused-lease-files')

  const bytes = await downloadPdf(landlord, id)
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(lease.document.sha256)
})

test('an attached PDF is the signed file, byte for byte', async () => {
  const { landlord, property, tenant } = await createLeaseParties(server)
  const { body: file } = await uploadFile(landlord, ownPdf)
  const { body: invitation } = await sendInvitation(landlord, property.id, { fileId: file.id })
  const { body: lease } = await acceptInvitation(tenant, invitation.token)

  await signLease(tenant, lease.id).expect(200)

  expect((await downloadPdf(tenant, lease.id)).equals(ownPdf)).toBe(true)
})

test.each([
  ['text', Buffer.from('<html>lease</html>'), 'lease_file_invalid'],
  ['a truncated PDF', ownPdf.subarray(0, 2000), 'lease_file_invalid'],
  ['an oversized PDF', Buffer.alloc(MAX_LEASE_FILE_BYTES + 1), 'lease_file_too_large']
])('uploading %s is refused', async (_name, bytes, code) => {
  const landlord = await createLandlord(server)

  expect((await uploadFile(landlord, bytes)).body.code).toBe(code)
})

test("another workspace's upload cannot be attached", async () => {
  const { landlord, property } = await createLeaseParties(server)
  const { body: file } = await uploadFile(await createLandlord(server), ownPdf)

  const response = await sendInvitation(landlord, property.id, { fileId: file.id })

  expect(response.body.fieldCodes).toEqual({ fileId: 'lease_file_invalid' })
})

test('an upload that nothing refers to is deleted after a day', async () => {
  const { body: file } = await uploadFile(await createLandlord(server), ownPdf)

  server.clock.advance(DAY_MS + 1)
  await server.runJob('delete-unused-lease-files')

  expect(await server.context.mediaStorage.get('private', `lease-${file.id}.pdf`)).toBeUndefined()
})
