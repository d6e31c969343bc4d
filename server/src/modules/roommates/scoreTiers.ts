import {
  CLEANLINESS_LEVELS,
  getMatchScore,
  listDeductions,
  MIN_MATCH_SCORE,
  SLEEP_TIMES,
  type Habits
} from '../../rules/roommates.ts'

/** The habit keys that earn one score: with an overlapping budget, and with a disjoint one. */
export type ScoreTier = { score: number; overlappingKeys: number[]; disjointKeys: number[] }

const HABIT_COMBINATIONS: Habits[] = CLEANLINESS_LEVELS.flatMap((cleanliness) =>
  SLEEP_TIMES.flatMap((sleep) =>
    [false, true].flatMap((smoking) =>
      [false, true].map((pets) => ({ cleanliness, sleep, smoking, pets }))
    )
  )
)

/** The value of `lifestyle_profiles.habit_key`. Changing the encoding needs a migration. */
export function getHabitKey({ cleanliness, sleep, smoking, pets }: Habits): number {
  return cleanliness * 8 + Number(sleep === 'late') * 4 + Number(smoking) * 2 + Number(pets)
}

/**
 * Scores all 40 habit combinations against `viewer`, best first. SQL then reads each tier from an
 * index, so it neither repeats the formula nor sorts a city's profiles.
 */
export function listScoreTiers(viewer: Habits, isOverlapRequired: boolean): ScoreTier[] {
  const tiersByScore = new Map<number, ScoreTier>()
  for (const hasOverlap of isOverlapRequired ? [true] : [true, false]) {
    for (const habits of HABIT_COMBINATIONS) {
      const score = getMatchScore(listDeductions(viewer, habits, hasOverlap))
      if (score < MIN_MATCH_SCORE) continue
      const tier = tiersByScore.get(score) ?? { score, overlappingKeys: [], disjointKeys: [] }
      tier[hasOverlap ? 'overlappingKeys' : 'disjointKeys'].push(getHabitKey(habits))
      tiersByScore.set(score, tier)
    }
  }
  return [...tiersByScore.values()].sort((first, second) => second.score - first.score)
}
