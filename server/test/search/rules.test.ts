import fc from 'fast-check'
import { expect, test } from 'vitest'

import { formatAddress, formatLocality } from '../../src/rules/addresses.ts'
import { addDays } from '../../src/rules/calendar.ts'
import { getPeakOccupancy, getVacancy } from '../../src/rules/vacancy.ts'

const TODAY = '2027-01-11'
const ONE_BED = { capacity: 1, externalOccupantCount: 0, availableFrom: TODAY }
const LEASE_AND_RENEWAL = [
  { startDate: '2027-01-01', endDate: '2027-06-30' },
  { startDate: '2027-07-01', endDate: '2027-12-31' }
]

test('a lease and its renewal take one bed', () => {
  expect(getPeakOccupancy(LEASE_AND_RENEWAL, '2027-01-01', '2027-12-31')).toBe(1)
})

test('a bed is vacant after the renewal and not between the leases', () => {
  expect(getVacancy(ONE_BED, LEASE_AND_RENEWAL, TODAY).vacantFrom).toBe('2028-01-01')
})

test('a listing that external occupants fill is never vacant', () => {
  const vacancy = getVacancy({ ...ONE_BED, externalOccupantCount: 1 }, [], TODAY)

  expect(vacancy).toEqual({ vacancyCount: 0, vacantFrom: null })
})

test('vacantFrom is the day after the last full day, for any leases', () => {
  const dates = Array.from({ length: 61 }, (_, offset) => addDays(TODAY, offset))
  const lease = fc.tuple(fc.nat(30), fc.nat(30)).map(([offset, dayCount]) => ({
    startDate: dates[offset],
    endDate: dates[offset + dayCount]
  }))

  fc.assert(
    fc.property(fc.array(lease), fc.integer({ min: 1, max: 4 }), (leases, capacity) => {
      const lastFullDate = dates.findLast(
        (date) =>
          leases.filter((item) => item.startDate <= date && date <= item.endDate).length >= capacity
      )

      const { vacantFrom } = getVacancy({ ...ONE_BED, capacity }, leases, TODAY)

      expect(vacantFrom).toBe(lastFullDate ? addDays(lastFullDate, 1) : TODAY)
    }),
    { seed: 1 }
  )
})

test.each([
  ['Dapitan St, Sampaloc', 'Manila', 'Sampaloc, Manila'],
  ['Dapitan St, Sampaloc, Manila, 1008 Metro Manila', 'Manila', 'Sampaloc, Manila'],
  ['BF Homes, paranaque city', 'Parañaque', 'BF Homes, Parañaque'],
  ['Cubao, Metro Manila, Philippines', 'Quezon City', 'Cubao, Quezon City'],
  ['', 'Manila', 'Manila']
])('the locality of "%s" in %s is "%s"', (address, cityName, expected) => {
  expect(formatLocality(address, cityName)).toBe(expected)
})

test('an address that already names the city does not repeat it', () => {
  expect(formatAddress('12 Kalayaan Ave, Makati City', 'Makati')).toBe('12 Kalayaan Ave, Makati')
})

test.each([
  ['1208, Dapitan St, Sampaloc', '1208, Dapitan St, Sampaloc, Manila'],
  ['Dapitan St, Sampaloc, 1008', 'Dapitan St, Sampaloc, Manila']
])('the address "%s" is shown as "%s"', (address, expected) => {
  expect(formatAddress(address, 'Manila')).toBe(expected)
})
