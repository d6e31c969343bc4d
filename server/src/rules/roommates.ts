export const SLEEP_TIMES = ['early', 'late'] as const
export const CLEANLINESS_LEVELS = [1, 2, 3, 4, 5] as const
export const GUEST_FREQUENCIES = ['rare', 'sometimes', 'often'] as const
export const GENDERS = ['female', 'male', 'nonbinary'] as const
export const REQUEST_FILTERS = ['received', 'sent', 'connected'] as const
export const DEDUCTION_FACTORS = ['cleanliness', 'smoking', 'pets', 'sleep', 'budget'] as const
export const LIFESTYLE_BADGES = [
  'id_verified',
  'early_bird',
  'night_owl',
  'very_tidy',
  'tidy',
  'fairly_tidy',
  'relaxed',
  'smoker',
  'non_smoker',
  'has_pets',
  'rarely_hosts',
  'sometimes_hosts',
  'often_hosts'
] as const

export const MAX_BIO_LENGTH = 300
export const MAX_MATCH_SCORE = 100
export const MIN_MATCH_SCORE = 40

export type GuestFrequency = (typeof GUEST_FREQUENCIES)[number]
export type RequestFilter = (typeof REQUEST_FILTERS)[number]
export type DeductionFactor = (typeof DEDUCTION_FACTORS)[number]
export type LifestyleBadge = (typeof LIFESTYLE_BADGES)[number]
export type Deduction = { factor: DeductionFactor; points: number }
export type Budget = { budgetMin: number; budgetMax: number }

/** The answers, other than the budget, that affect the match score. */
export type Habits = {
  sleep: (typeof SLEEP_TIMES)[number]
  cleanliness: number
  smoking: boolean
  pets: boolean
}

/** Budgets that touch at one value overlap. */
export function hasBudgetOverlap(first: Budget, second: Budget): boolean {
  return first.budgetMin <= second.budgetMax && second.budgetMin <= first.budgetMax
}

/** The match formula. Returns the deductions that apply, largest first. */
export function listDeductions(first: Habits, second: Habits, hasOverlap: boolean): Deduction[] {
  const points: Record<DeductionFactor, number> = {
    cleanliness: 15 * Math.abs(first.cleanliness - second.cleanliness),
    smoking: first.smoking === second.smoking ? 0 : 20,
    pets: first.pets === second.pets ? 0 : 10,
    sleep: first.sleep === second.sleep ? 0 : 10,
    budget: hasOverlap ? 0 : 30
  }
  return DEDUCTION_FACTORS.map((factor) => ({ factor, points: points[factor] }))
    .filter((deduction) => deduction.points > 0)
    .sort((left, right) => right.points - left.points)
}

export function getMatchScore(deductions: Deduction[]): number {
  const deductedPoints = deductions.reduce((total, { points }) => total + points, 0)
  return Math.max(0, MAX_MATCH_SCORE - deductedPoints)
}

const GUEST_BADGES: Record<GuestFrequency, LifestyleBadge> = {
  rare: 'rarely_hosts',
  sometimes: 'sometimes_hosts',
  often: 'often_hosts'
}

function getCleanlinessBadge(cleanliness: number): LifestyleBadge {
  if (cleanliness === 5) return 'very_tidy'
  if (cleanliness === 4) return 'tidy'
  return cleanliness === 3 ? 'fairly_tidy' : 'relaxed'
}

export function listBadges(
  answers: Habits & { guests: GuestFrequency },
  isIdVerified: boolean
): LifestyleBadge[] {
  const badges: LifestyleBadge[] = isIdVerified ? ['id_verified'] : []
  badges.push(
    answers.sleep === 'early' ? 'early_bird' : 'night_owl',
    getCleanlinessBadge(answers.cleanliness),
    answers.smoking ? 'smoker' : 'non_smoker'
  )
  if (answers.pets) badges.push('has_pets')
  badges.push(GUEST_BADGES[answers.guests])
  return badges
}
