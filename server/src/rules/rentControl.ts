/** The Rent Control Act, Republic Act 9653. */

const URBAN_RENT_CEILING_PHP = 10_000
const OTHER_RENT_CEILING_PHP = 5000
const MAX_DEPOSIT_MONTHS = 2

/** A year without an entry has no published cap. */
const INCREASE_CAP_PERCENT_BY_YEAR: Record<number, number> = { 2025: 2.3, 2026: 1 }

export type RentControlCity = { province: string; isHighlyUrbanized: boolean }

type RentControlWarning = { code: 'deposit_above_cap'; maxDepositPhp: number }

type RentIncrease = {
  /** Rounded to one decimal place; negative for a decrease. */
  percent: number
  /** Null when the Act does not cover the rent, or no cap is known for the year. */
  capPercent: number | null
  exceedsCap: boolean
}

function isRentControlled(rentPhp: number, city: RentControlCity | null): boolean {
  if (!city || rentPhp <= 0) return false
  const isUrban = city.isHighlyUrbanized || city.province === 'Metro Manila'
  return rentPhp <= (isUrban ? URBAN_RENT_CEILING_PHP : OTHER_RENT_CEILING_PHP)
}

export function getRentControlWarnings(terms: {
  rentPhp: number
  depositPhp: number
  city: RentControlCity | null
}): RentControlWarning[] {
  const maxDepositPhp = terms.rentPhp * MAX_DEPOSIT_MONTHS
  return isRentControlled(terms.rentPhp, terms.city) && terms.depositPhp > maxDepositPhp
    ? [{ code: 'deposit_above_cap', maxDepositPhp }]
    : []
}

/** `currentRentPhp` must be above 0. `year` is the year in which the new rent starts. */
export function getRentIncrease(renewal: {
  currentRentPhp: number
  newRentPhp: number
  year: number
  city: RentControlCity | null
}): RentIncrease {
  const { currentRentPhp, newRentPhp, year, city } = renewal
  const percent = ((newRentPhp - currentRentPhp) * 100) / currentRentPhp
  const capPercent = isRentControlled(currentRentPhp, city)
    ? (INCREASE_CAP_PERCENT_BY_YEAR[year] ?? null)
    : null
  return {
    percent: Math.round(percent * 10) / 10,
    capPercent,
    exceedsCap: capPercent !== null && percent > capPercent
  }
}
