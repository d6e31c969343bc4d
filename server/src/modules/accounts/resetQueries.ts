import type { Database } from '../../database/database.ts'

type ResetCodeRow = { codeHash: string; attemptCount: number; expiresAt: Date }

export async function upsertResetCode(
  db: Database,
  userId: string,
  codeHash: string,
  expiresAt: Date
): Promise<void> {
  await db.execute(
    `INSERT INTO reset_codes (user_id, code_hash, expires_at) VALUES (?)
     ON DUPLICATE KEY UPDATE code_hash = VALUES(code_hash), expires_at = VALUES(expires_at),
       attempt_count = 0`,
    [[userId, codeHash, expiresAt]]
  )
}

export function lockResetCode(db: Database, userId: string): Promise<ResetCodeRow | undefined> {
  return db.selectOne(
    'SELECT code_hash, attempt_count, expires_at FROM reset_codes WHERE user_id = ? FOR UPDATE',
    [userId]
  )
}

export async function incrementResetAttempts(db: Database, userId: string): Promise<void> {
  await db.execute('UPDATE reset_codes SET attempt_count = attempt_count + 1 WHERE user_id = ?', [
    userId
  ])
}

export async function deleteResetCode(db: Database, userId: string): Promise<void> {
  await db.execute('DELETE FROM reset_codes WHERE user_id = ?', [userId])
}
