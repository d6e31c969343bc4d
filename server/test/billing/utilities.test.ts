import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import type { UtilitySplit } from '../../src/modules/billing/utilitySchemas.ts'
import { getMeterTotal, splitByWeight } from '../../src/rules/utilitySplit.ts'
import { createLease } from '../support/leases.ts'
import { createProperty } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createUser } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)

const JANUARY = {
  utility: 'electricity',
  startDate: '2027-01-01',
  endDate: '2027-01-30',
  dueDate: '2027-02-10'
}

async function createHouse(startDates: string[], externalOccupantCount = 0) {
  const { id } = await createProperty(server, landlord, { capacity: 6, externalOccupantCount })
  const tenants = []
  for (const startDate of startDates) {
    const tenant = await createUser(server)
    await createLease(server, id, tenant, { startDate })
    tenants.push(tenant)
  }
  return { propertyId: id, path: `/properties/${id}/utility-splits`, tenants }
}

function listAmounts({ shares }: UtilitySplit): number[] {
  return shares.map(({ amountPhp }) => amountPhp)
}

describe('rules', () => {
  test('shares sum to the total, and each is within a peso of exact', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 366 }), { minLength: 1 })
    fc.assert(
      fc.property(fc.nat(10_000_000), weightsArbitrary, (totalPhp, weights) => {
        const totalWeight = weights.reduce((sum, weight) => sum + weight)
        const shares = splitByWeight(totalPhp, weights)
        expect(shares.reduce((sum, share) => sum + share)).toBe(totalPhp)
        for (const [index, weight] of weights.entries()) {
          const error = Number(shares[index]) - (totalPhp * weight) / totalWeight
          expect(Math.abs(error)).toBeLessThan(1)
        }
      }),
      { seed: 2027 }
    )
  })

  test('a meter total of exactly half a peso rounds up', () => {
    expect(getMeterTotal({ previousReading: 100.1, currentReading: 150.1, ratePhp: 1.15 })).toBe(58)
  })
})

test('₱1,000 among three tenants with equal days is 334, 333 and 333', async () => {
  const { path } = await createHouse(['2027-01-01', '2027-01-01', '2027-01-01'])

  const { body } = await landlord.api.post(path, { ...JANUARY, totalPhp: 1000 }).expect(200)

  expect(listAmounts(body)).toEqual([334, 333, 333])
})

test('a tenant who stayed half the period pays half as much', async () => {
  const { path } = await createHouse(['2027-01-01', '2027-01-16'])

  const { body } = await landlord.api.post(path, { ...JANUARY, totalPhp: 900 }).expect(200)

  expect(listAmounts(body)).toEqual([600, 300])
})

test('external occupants take full shares that are not billed', async () => {
  const { path } = await createHouse(['2027-01-01'], 2)

  const { body } = await landlord.api.post(path, { ...JANUARY, totalPhp: 900 }).expect(200)

  expect(body).toMatchObject({ shares: [{ amountPhp: 300 }], externalAmountPhp: 600 })
})

test("a tenant's bill shows the calculation and no other occupant", async () => {
  const { path, tenants } = await createHouse(['2027-01-01', '2027-01-16'])
  const meter = { previousReading: 1200, currentReading: 1300, ratePhp: 12 }
  await landlord.api.post(path, { ...JANUARY, meter }).expect(200)

  const bills = await tenants[1]?.api.get('/me/bills')
  const bill = await tenants[1]?.api.get(`/bills/${bills?.body.items[0].id}`)

  expect(bill?.body.utilityShare).toEqual({
    utility: 'electricity',
    startDate: '2027-01-01',
    endDate: '2027-01-30',
    meter,
    totalPhp: 1200,
    occupantCount: 2,
    totalDayCount: 45,
    dayCount: 15,
    amountPhp: 400
  })
})

test('a preview bills nobody', async () => {
  const { path, tenants } = await createHouse(['2027-01-01'])

  await landlord.api.post(`${path}/preview`, { ...JANUARY, totalPhp: 900 }).expect(200)

  expect((await tenants[0]?.api.get('/me/bills'))?.body.items).toEqual([])
})

test('the same utility and period cannot be billed twice', async () => {
  const { path } = await createHouse(['2027-01-01'])
  await landlord.api.post(path, { ...JANUARY, totalPhp: 900 }).expect(200)

  const response = await landlord.api.post(path, { ...JANUARY, totalPhp: 900 })

  expect(response.body.code).toBe('utility_already_billed')
})

test('a period can be billed again once its bills are voided', async () => {
  const { path, tenants } = await createHouse(['2027-01-01'])
  await landlord.api.post(path, { ...JANUARY, totalPhp: 9000 }).expect(200)
  const bills = await tenants[0]?.api.get('/me/bills')
  await landlord.api.post(`/bills/${bills?.body.items[0].id}/void`).expect(200)

  const response = await landlord.api.post(path, { ...JANUARY, totalPhp: 900 })

  expect(response.status).toBe(200)
})

test.each([
  [{ meter: { previousReading: 9, currentReading: 8, ratePhp: 1 } }, 'meter.currentReading'],
  [{ totalPhp: 0 }, 'totalPhp'],
  [{}, 'totalPhp'],
  [{ totalPhp: 900, endDate: '2026-12-31' }, 'endDate']
])('%j is a 400 on %s', async (fields, field) => {
  const { path } = await createHouse(['2027-01-01'])

  const response = await landlord.api.post(path, { ...JANUARY, ...fields }).expect(400)

  expect(Object.keys(response.body.fieldErrors)).toEqual([field])
})
