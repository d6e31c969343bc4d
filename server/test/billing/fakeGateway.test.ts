import { expect, test } from 'vitest'

import { computeCrc16 } from '../../dev/qrPh.ts'
import { createBill, createTenancy, getBill, startPayment } from '../support/billing.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()
const tenancy = await createTenancy(server)

function parseFields(payload: string): Record<string, string> {
  if (payload === '') return {}
  const end = 4 + Number(payload.slice(2, 4))
  return { [payload.slice(0, 2)]: payload.slice(4, end), ...parseFields(payload.slice(end)) }
}

test('the checksum matches the published CRC-16/CCITT-FALSE check value', () => {
  expect(computeCrc16('123456789')).toBe('29B1')
})

test('the QR payload is a well-formed QR Ph payload', async () => {
  const { qrPayload, providerRef } = await startPayment(tenancy, (await createBill(tenancy)).id)

  expect(parseFields(String(qrPayload))).toMatchObject({
    '00': '01',
    '01': '12',
    '28': expect.stringMatching(/^0011ph\.ppmi\.p2m/),
    '53': '608',
    '54': '5000.00',
    '58': 'PH',
    '59': 'Cora Reyes',
    '62': `0516${providerRef}`,
    '63': computeCrc16(String(qrPayload).slice(0, -4))
  })
})

test.each([
  ['succeeded', 'paid'],
  ['failed', 'unpaid']
])('submitting the wallet page as %s leaves the bill %s', async (status, expectedStatus) => {
  const { id } = await createBill(tenancy)
  const { walletUrl } = await startPayment(tenancy, id, 'wallet')

  await server.api
    .post(new URL(String(walletUrl)).pathname)
    .type('form')
    .send({ status })

  expect((await getBill(tenancy, id)).status).toBe(expectedStatus)
})
