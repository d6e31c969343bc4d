import type { Database } from '../../database/database.ts'
import type { Identifier } from '../accounts/identifier.ts'
import type { UserRow } from '../accounts/queries.ts'

export async function updateProfile(
  db: Database,
  { id, name, language, avatarId }: Pick<UserRow, 'id' | 'name' | 'language' | 'avatarId'>
): Promise<void> {
  await db.execute('UPDATE users SET name = ?, language = ?, avatar_id = ? WHERE id = ?', [
    name,
    language,
    avatarId,
    id
  ])
}

/** Sets the email or the phone, whichever `identifier` holds, and keeps the other. */
export async function updateIdentifier(
  db: Database,
  userId: string,
  { email, phone }: Identifier
): Promise<void> {
  await db.execute(
    'UPDATE users SET email = COALESCE(?, email), phone = COALESCE(?, phone) WHERE id = ?',
    [email, phone, userId]
  )
}
