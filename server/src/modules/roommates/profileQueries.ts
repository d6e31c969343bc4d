import type { Database } from '../../database/database.ts'
import type { IdStatus } from '../../rules/accounts.ts'
import type { LifestyleAnswers } from './schemas.ts'
import { getHabitKey } from './scoreTiers.ts'

export type ProfileRow = Omit<LifestyleAnswers, 'smoking' | 'pets'> & {
  userId: string
  habitKey: number
  isSmoker: boolean
  hasPets: boolean
  idStatus: IdStatus
}

export function selectProfile(db: Database, userId: string): Promise<ProfileRow | undefined> {
  return db.selectOne(
    `SELECT p.*, u.id_status FROM lifestyle_profiles p JOIN users u ON u.id = p.user_id
     WHERE p.user_id = ?`,
    [userId]
  )
}

/** Serializes every change to the requests between these users. */
export async function lockProfiles(db: Database, userIds: string[]): Promise<void> {
  await db.selectAll(
    'SELECT user_id FROM lifestyle_profiles WHERE user_id IN (?) ORDER BY user_id FOR UPDATE',
    [userIds]
  )
}

export async function upsertProfile(
  db: Database,
  userId: string,
  answers: LifestyleAnswers
): Promise<void> {
  await db.execute(
    `INSERT INTO lifestyle_profiles (user_id, city_code, sleep, cleanliness, is_smoker, has_pets,
       habit_key, guests, budget_min, budget_max, bio, gender, is_same_gender_only, is_visible)
     VALUES (?)
     ON DUPLICATE KEY UPDATE city_code = VALUES(city_code), sleep = VALUES(sleep),
       cleanliness = VALUES(cleanliness), is_smoker = VALUES(is_smoker),
       has_pets = VALUES(has_pets), habit_key = VALUES(habit_key), guests = VALUES(guests),
       budget_min = VALUES(budget_min), budget_max = VALUES(budget_max), bio = VALUES(bio),
       gender = VALUES(gender), is_same_gender_only = VALUES(is_same_gender_only),
       is_visible = VALUES(is_visible)`,
    [
      [
        userId,
        answers.cityCode,
        answers.sleep,
        answers.cleanliness,
        answers.smoking,
        answers.pets,
        getHabitKey(answers),
        answers.guests,
        answers.budgetMin,
        answers.budgetMax,
        answers.bio,
        answers.gender,
        answers.isSameGenderOnly,
        answers.isVisible
      ]
    ]
  )
}

export async function clearBioAndVisibility(db: Database, userId: string): Promise<void> {
  await db.execute("UPDATE lifestyle_profiles SET bio = '', is_visible = FALSE WHERE user_id = ?", [
    userId
  ])
}

export async function deleteProfile(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM lifestyle_profiles WHERE user_id = ?', [userId])
}
