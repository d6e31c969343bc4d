import type { Database } from '../../database/database.ts'
import type { IdStatus, Language, UserRole } from '../../rules/accounts.ts'
import type { Identifier } from './identifier.ts'

export type UserStatus = 'active' | 'suspended' | 'deleting' | 'erased'

export type RoleColumns = { isRenter: boolean; isLandlord: boolean; isModerator: boolean }

export type UserRow = RoleColumns & {
  id: string
  name: string
  email: string | null
  phone: string | null
  passwordHash: string
  avatarId: string | null
  language: Language
  status: UserStatus
  idStatus: IdStatus
  idRejectReason: string | null
  createdAt: Date
}

type NewUser = Pick<
  UserRow,
  'id' | 'name' | 'email' | 'phone' | 'passwordHash' | 'language' | 'createdAt'
>

const ROLE_COLUMNS = { renter: 'is_renter', landlord: 'is_landlord', moderator: 'is_moderator' }

export function selectUser(db: Database, userId: string): Promise<UserRow | undefined> {
  return db.selectOne('SELECT * FROM users WHERE id = ?', [userId])
}

export function lockUser(db: Database, userId: string): Promise<UserRow | undefined> {
  return db.selectOne('SELECT * FROM users WHERE id = ? FOR UPDATE', [userId])
}

export function selectUserByIdentifier(
  db: Database,
  { email, phone }: Identifier
): Promise<UserRow | undefined> {
  return db.selectOne('SELECT * FROM users WHERE email = ? OR phone = ?', [email, phone])
}

export async function insertUser(db: Database, user: NewUser): Promise<void> {
  await db.execute(
    'INSERT INTO users (id, name, email, phone, password_hash, language, created_at) VALUES (?)',
    [[user.id, user.name, user.email, user.phone, user.passwordHash, user.language, user.createdAt]]
  )
}

export async function updateUserRole(db: Database, userId: string, role: UserRole): Promise<void> {
  await db.execute('UPDATE users SET ?? = TRUE WHERE id = ?', [ROLE_COLUMNS[role], userId])
}

export async function updateUserStatus(
  db: Database,
  userId: string,
  status: UserStatus,
  changedAt: Date
): Promise<void> {
  await db.execute('UPDATE users SET status = ?, status_changed_at = ? WHERE id = ?', [
    status,
    changedAt,
    userId
  ])
}

/** Idempotent. Moves the name and photo out of the columns that other queries read. */
export async function hideProfile(db: Database, userId: string): Promise<void> {
  // Assignments are evaluated from left to right.
  await db.execute(
    `UPDATE users SET hidden_name = name, hidden_avatar_id = avatar_id, name = '', avatar_id = NULL
     WHERE id = ? AND hidden_name IS NULL`,
    [userId]
  )
}

/** Reverses `hideProfile`, and changes nothing on a profile that is not hidden. */
export async function restoreProfile(db: Database, userId: string): Promise<void> {
  await db.execute(
    `UPDATE users SET name = hidden_name, avatar_id = hidden_avatar_id, hidden_name = NULL,
       hidden_avatar_id = NULL
     WHERE id = ? AND hidden_name IS NOT NULL`,
    [userId]
  )
}

export async function updateIdStatus(
  db: Database,
  userId: string,
  idStatus: IdStatus,
  rejectReason: string | null
): Promise<void> {
  await db.execute('UPDATE users SET id_status = ?, id_reject_reason = ? WHERE id = ?', [
    idStatus,
    rejectReason,
    userId
  ])
}

export async function updatePasswordHash(
  db: Database,
  userId: string,
  passwordHash: string
): Promise<void> {
  await db.execute('UPDATE users SET password_hash = ? WHERE id = ?', [passwordHash, userId])
}
