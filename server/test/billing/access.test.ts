import { describe, expect, test } from 'vitest'

import { runInTransaction } from '../../src/database/transaction.ts'
import { publishEvent } from '../../src/events.ts'
import { setUserStatus } from '../../src/modules/accounts/service.ts'
import { billingModule } from '../../src/modules/billing/module.ts'
import { paymentsModule } from '../../src/modules/payments/module.ts'
import type { ApiClient } from '../support/apiClient.ts'
import {
  createBill,
  createRentItems,
  createTenancy,
  getDashboard,
  payBill,
  saveSchedule,
  startPayment
} from '../support/billing.ts'
import { listNotifications } from '../support/notifications.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createMember } from '../support/users.ts'

const server = await startTestServer()
const tenancy = await createTenancy(server)
const { landlord, tenant, lease } = tenancy
const bill = await createBill(tenancy)
const payment = await startPayment(tenancy, bill.id)
const agent = await createMember(server, landlord.workspaceId, 'agent')
const viewer = await createMember(server, landlord.workspaceId, 'viewer')
const outsider = await createLandlord(server)

const ids = {
  workspaces: landlord.workspaceId,
  leases: lease.id,
  bills: bill.id,
  payments: payment.id,
  properties: lease.propertyId
}

const WRITE_BODY = {
  items: createRentItems(5000),
  dueDate: '2027-03-05',
  merchantReference: 'merchant-1',
  utility: 'water',
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  totalPhp: 900,
  method: 'qr'
}

const recordRoutes = [billingModule, paymentsModule]
  .flatMap(({ routes = [] }) => routes)
  .filter(({ path }) => path.includes('{id}'))
const readRoutes = recordRoutes.filter(({ method }) => method === 'get')
const writeRoutes = recordRoutes.filter(({ method }) => method !== 'get')

async function getStatus(api: ApiClient, { method, path }: (typeof recordRoutes)[number]) {
  const url = path.replace('{id}', ids[path.split('/')[1] as keyof typeof ids])
  return (await (method === 'get' ? api.get(url) : api[method](url, WRITE_BODY))).status
}

describe('roles', () => {
  test.each(recordRoutes)("$method $path is 404 for another workspace's admin", async (route) => {
    expect(await getStatus(outsider.api, route)).toBe(404)
  })

  test.each(recordRoutes)('$method $path is 403 for an agent', async (route) => {
    expect(await getStatus(agent.api, route)).toBe(403)
  })

  test.each(writeRoutes)('$method $path is 403 for a viewer', async (route) => {
    expect(await getStatus(viewer.api, route)).toBe(403)
  })

  test.each(readRoutes.filter(({ path }) => !path.endsWith('acknowledgement')))(
    'a viewer can read $path',
    async (route) => {
      expect(await getStatus(viewer.api, route)).toBe(200)
    }
  )

  test.each(writeRoutes.filter(({ path }) => path !== '/bills/{id}/payments'))(
    '$method $path is 404 for the tenant',
    async (route) => {
      expect(await getStatus(tenant.api, route)).toBe(404)
    }
  )
})

test('replacing the merchant reference notifies the admins', async () => {
  const path = `/workspaces/${landlord.workspaceId}/payout-account`
  await landlord.api.put(path, { merchantReference: 'merchant-1' }).expect(200)

  await landlord.api.put(path, { merchantReference: 'merchant-2' }).expect(200)

  expect((await listNotifications(server, landlord.id)).at(-1)?.title).toBe(
    'Payout settings changed'
  )
})

describe('privacy', () => {
  test.each(['deleting', 'suspended'] as const)(
    'an owner who is %s receives no new payment',
    async (status) => {
      const own = await createTenancy(server)
      const { id } = await createBill(own)
      await setUserStatus(server.context, own.landlord.id, status)

      const response = await own.tenant.api.post(`/bills/${id}/payments`, { method: 'qr' })

      expect([response.status, response.body.code]).toEqual([409, 'payee_unavailable'])
    }
  )

  test('erasing a tenant leaves the totals unchanged', async () => {
    const own = await createTenancy(server)
    await saveSchedule(own).expect(200)
    await payBill(server, own, (await createBill(own, 3000)).id)
    await createBill(own, 4000)

    await runInTransaction(server.context, (transaction) =>
      publishEvent(transaction, 'userErased', { userId: own.tenant.id })
    )

    expect(await getDashboard(own, '2027-03')).toMatchObject({
      collectedPhp: 3000,
      outstandingPhp: 4000
    })
  })

  test("the export holds the tenant's bills and payments", async () => {
    const sections = {
      ...(await billingModule.exportUserData?.(server.context, tenant.id)),
      ...(await paymentsModule.exportUserData?.(server.context, tenant.id))
    }

    expect(sections).toMatchObject({ bills: [{ id: bill.id }], payments: [{ id: payment.id }] })
  })
})
