import { countDaysBetween } from './calendar.ts'
import type { DateRange } from './vacancy.ts'

export const UTILITIES = ['electricity', 'water', 'internet', 'gas'] as const
export const MAX_METER_READING = 99_999_999
export const MAX_RATE_PHP = 10_000
export const METER_DECIMAL_COUNT = 4
export const MAX_UTILITY_PERIOD_DAYS = 366

type Utility = (typeof UTILITIES)[number]

/** The label of a utility bill's line item. */
export const UTILITY_LABELS: Record<Utility, string> = {
  electricity: 'Electricity',
  water: 'Water',
  internet: 'Internet',
  gas: 'Gas'
}

type Meter = { previousReading: number; currentReading: number; ratePhp: number }

const METER_SCALE = 10 ** METER_DECIMAL_COUNT

function toFixedPoint(value: number): number {
  return Math.round(value * METER_SCALE)
}

export function getConsumption({ previousReading, currentReading }: Meter): number {
  return (toFixedPoint(currentReading) - toFixedPoint(previousReading)) / METER_SCALE
}

/** Rounds half a peso up. Fixed-point factors keep 50 × 1.15 from falling below 57.5. */
export function getMeterTotal(meter: Meter): number {
  const product = toFixedPoint(getConsumption(meter)) * toFixedPoint(meter.ratePhp)
  return Math.round(product / METER_SCALE ** 2)
}

export function countOverlapDays(first: DateRange, second: DateRange): number {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate
  return Math.max(0, countDaysBetween(startDate, endDate) + 1)
}

/**
 * Splits `totalPhp` in proportion to `weights` by largest remainder, so that the whole-peso
 * shares sum to it exactly. Equal remainders favour the lower index.
 */
export function splitByWeight(totalPhp: number, weights: number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  const shares = weights.map((weight, index) => ({
    index,
    amountPhp: Math.floor((totalPhp * weight) / totalWeight),
    remainder: (totalPhp * weight) % totalWeight
  }))
  const leftoverPhp = shares.reduce((sum, { amountPhp }) => sum - amountPhp, totalPhp)
  const byRemainder = [...shares].sort(
    (first, second) => second.remainder - first.remainder || first.index - second.index
  )
  for (const share of byRemainder.slice(0, leftoverPhp)) share.amountPhp += 1
  return shares.map(({ amountPhp }) => amountPhp)
}
