import { describe, expect, test } from 'vitest'

import type { BillSummary } from '../../src/modules/billing/schemas.ts'
import { toInstant } from '../../src/rules/calendar.ts'
import {
  createBill,
  createRentItems,
  createTenancy,
  getDashboard,
  payBill,
  startPayment,
  type Tenancy
} from '../support/billing.ts'
import { startTestServer } from '../support/testServer.ts'

const server = await startTestServer()

describe('totals', () => {
  test('paid 3000, overdue 4000 and pending 2000 is 3000 collected and 6000 outstanding', async () => {
    const tenancy = await createTenancy(server)
    server.clock.set(toInstant('2027-03-10'))
    await payBill(server, tenancy, (await createBill(tenancy, 3000)).id)
    await createBill(tenancy, 4000)
    await startPayment(tenancy, (await createBill(tenancy, 2000, { dueDate: '2027-03-15' })).id)

    expect(await getDashboard(tenancy, '2027-03')).toMatchObject({
      collectedPhp: 3000,
      outstandingPhp: 6000,
      overduePhp: 4000
    })
  })

  test('voiding 5200 and issuing 5000 leaves 5000 outstanding', async () => {
    const tenancy = await createTenancy(server)
    await tenancy.landlord.api.post(`/bills/${(await createBill(tenancy, 5200)).id}/void`)
    await createBill(tenancy, 5000)

    expect((await getDashboard(tenancy, '2027-03')).outstandingPhp).toBe(5000)
  })

  test('a bill settled outside the app is counted apart from online payments', async () => {
    const tenancy = await createTenancy(server)
    const { id } = await createBill(tenancy)
    await tenancy.landlord.api.post(`/bills/${id}/void`, { reason: 'settled_outside' })

    expect(await getDashboard(tenancy, '2027-03')).toMatchObject({
      collectedPhp: 0,
      outstandingPhp: 0,
      settledOutsidePhp: 5000
    })
  })

  test('an edit moves a bill to its new amount and month', async () => {
    const tenancy = await createTenancy(server)
    const { id } = await createBill(tenancy, 5000)
    const changes = { items: createRentItems(4000), dueDate: '2027-04-05' }
    await tenancy.landlord.api.patch(`/bills/${id}`, changes).expect(200)

    const { months } = await getDashboard(tenancy, '2027-04')

    expect(months.slice(-2).map(({ outstandingPhp }) => outstandingPhp)).toEqual([0, 4000])
  })

  test('concurrent statements and payments with one due date are all counted', async () => {
    const tenancy = await createTenancy(server)

    await Promise.all(
      Array.from({ length: 12 }, async (_, index) => {
        const { id } = await createBill(tenancy, 100)
        if (index % 3 === 0) await payBill(server, tenancy, id)
      })
    )

    expect(await getDashboard(tenancy, '2027-03')).toMatchObject({
      collectedPhp: 400,
      outstandingPhp: 800,
      paidCount: 4,
      upcomingCount: 8
    })
  })

  test('the cleanup job deletes only the totals that count no bill', async () => {
    const tenancy = await createTenancy(server)
    await payBill(server, tenancy, (await createBill(tenancy, 3000)).id)

    await server.runJob('delete-empty-bill-totals')

    const rows = await server.context.db.selectAll(
      'SELECT state, total_php FROM bill_totals WHERE workspace_id = ?',
      [tenancy.landlord.workspaceId]
    )
    expect(rows).toEqual([{ state: 'paid', totalPhp: 3000 }])
  })

  test('the chart has six months, each with the bills due in it', async () => {
    const tenancy = await createTenancy(server)
    await createBill(tenancy, 100, { dueDate: '2026-09-30' })
    await createBill(tenancy, 200, { dueDate: '2026-10-01' })
    await createBill(tenancy, 300, { dueDate: '2027-03-31' })

    const { months } = await getDashboard(tenancy, '2027-03')

    expect(months.map(({ month, outstandingPhp }) => [month, outstandingPhp])).toEqual([
      ['2026-10', 200],
      ['2026-11', 0],
      ['2026-12', 0],
      ['2027-01', 0],
      ['2027-02', 0],
      ['2027-03', 300]
    ])
  })
})

describe('lists', async () => {
  const tenancy = await createTenancy(server)
  await payBill(server, tenancy, (await createBill(tenancy, 1, { dueDate: '2026-12-05' })).id)
  await payBill(server, tenancy, (await createBill(tenancy, 2, { dueDate: '2027-01-05' })).id)
  await createBill(tenancy, 3, { dueDate: '2026-11-05' })
  await createBill(tenancy, 4, { dueDate: '2027-02-05' })
  await createBill(tenancy, 5, { dueDate: '2027-02-05' })
  const workspacePath = `/workspaces/${tenancy.landlord.workspaceId}/bills`

  /** Reads every page, one bill at a time. */
  async function listTotals(user: Tenancy['tenant'], path: string, query: object) {
    const bills: BillSummary[] = []
    let cursor: string | undefined
    do {
      const { body } = await user.api.get(path, { ...query, cursor, limit: 1 }).expect(200)
      bills.push(...body.items)
      cursor = body.nextCursor
    } while (cursor)
    return bills.map(({ totalPhp }) => totalPhp)
  }

  test.each([
    ['all', [3, 4, 5, 2]],
    ['past_due', [3]],
    ['upcoming', [4, 5]],
    ['paid', [2]]
  ])("January's %s filter keeps open bills of any month", async (filter, expected) => {
    const query = { filter, month: '2027-01' }

    expect(await listTotals(tenancy.landlord, workspacePath, query)).toEqual(expected)
  })

  test("the tenant's bills are ordered by due date, latest first", async () => {
    expect(await listTotals(tenancy.tenant, '/me/bills', {})).toEqual([5, 4, 2, 1, 3])
  })
})

describe('CSV export', () => {
  async function exportCsv({ landlord }: Tenancy, month?: string): Promise<string> {
    const path = `/workspaces/${landlord.workspaceId}/bills/export`
    return (await landlord.api.get(path, { month }).expect('Content-Type', /text\/csv/)).text
  }

  test('the file has a byte order mark and keeps ₱ and ñ', async () => {
    const tenancy = await createTenancy(server, {}, 'Niña Dela Peña')
    const { id } = await createBill(tenancy)

    expect((await exportCsv(tenancy)).split('\r\n')).toEqual([
      '\ufeffDue date,Tenant,Listing,Unit,Items,Total (₱),Status,Closed on,Payment method,Bill ID',
      `2027-03-05,Niña Dela Peña,Ladies' bedspace near UST,,"Rent ₱5,000",5000,Unpaid,,,${id}`,
      ''
    ])
  })

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('a cell of %s stays text', async (name) => {
    const tenancy = await createTenancy(server, {}, name)
    await createBill(tenancy)

    expect(await exportCsv(tenancy)).toContain(`,'${name},`)
  })

  test('a month limits the file to the bills due in it', async () => {
    const tenancy = await createTenancy(server)
    await createBill(tenancy, 100, { dueDate: '2027-02-28' })
    await createBill(tenancy, 200, { dueDate: '2027-03-01' })

    expect((await exportCsv(tenancy, '2027-03')).match(/Rent ₱\d+/g)).toEqual(['Rent ₱200'])
  })
})
