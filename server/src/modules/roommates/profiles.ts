import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import { listBadges } from '../../rules/roommates.ts'
import { requireCity } from '../cities/service.ts'
import { roommateErrors } from './errors.ts'
import * as queries from './profileQueries.ts'
import type { LifestyleAnswers, LifestyleProfile } from './schemas.ts'

export function toAnswers(row: queries.ProfileRow): LifestyleAnswers {
  return {
    sleep: row.sleep,
    cleanliness: row.cleanliness,
    smoking: row.isSmoker,
    pets: row.hasPets,
    guests: row.guests,
    budgetMin: row.budgetMin,
    budgetMax: row.budgetMax,
    cityCode: row.cityCode,
    isVisible: row.isVisible,
    bio: row.bio,
    gender: row.gender,
    isSameGenderOnly: row.isSameGenderOnly
  }
}

export async function requireProfile({ db }: Context, userId: string): Promise<queries.ProfileRow> {
  const row = await queries.selectProfile(db, userId)
  if (!row) throw roommateErrors.lifestyle_profile_required()
  return row
}

export async function findProfile(
  context: Context,
  userId: string
): Promise<LifestyleProfile | undefined> {
  const row = await queries.selectProfile(context.db, userId)
  if (!row) return undefined
  const answers = toAnswers(row)
  return {
    ...answers,
    city: await requireCity(context, row.cityCode, 'cityCode'),
    badges: listBadges(answers, row.idStatus === 'verified')
  }
}

export async function saveProfile(
  context: Context,
  userId: string,
  answers: LifestyleAnswers
): Promise<LifestyleProfile> {
  await requireCity(context, answers.cityCode, 'cityCode')
  await queries.upsertProfile(context.db, userId, answers)
  return requireFound(await findProfile(context, userId))
}

/** A moderator's removal: clears the bio and takes the profile out of matches. */
export function removeProfileContent({ db }: Context, userId: string): Promise<void> {
  return queries.clearBioAndVisibility(db, userId)
}
