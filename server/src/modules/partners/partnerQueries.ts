import type { Database } from '../../database/database.ts'

export type PartnerRow = {
  name: string
  hasKey: boolean
  keyIssuedAt: Date
  lastFetchedAt: Date | null
}

const SELECT_PARTNERS =
  'SELECT name, key_hash IS NOT NULL AS has_key, key_issued_at, last_fetched_at FROM partners'

export function selectPartners(db: Database): Promise<PartnerRow[]> {
  return db.selectAll(`${SELECT_PARTNERS} ORDER BY name`)
}

export function selectPartnerByName(db: Database, name: string): Promise<PartnerRow | undefined> {
  return db.selectOne(`${SELECT_PARTNERS} WHERE name = ?`, [name])
}

export function selectPartnerByKey(db: Database, keyHash: string): Promise<PartnerRow | undefined> {
  return db.selectOne(`${SELECT_PARTNERS} WHERE key_hash = ?`, [keyHash])
}

export async function upsertPartnerKey(
  db: Database,
  partner: { name: string; keyHash: string; keyIssuedAt: Date }
): Promise<void> {
  await db.execute(
    `INSERT INTO partners (name, key_hash, key_issued_at) VALUES (?)
     ON DUPLICATE KEY UPDATE key_hash = VALUES(key_hash), key_issued_at = VALUES(key_issued_at)`,
    [[partner.name, partner.keyHash, partner.keyIssuedAt]]
  )
}

export async function clearPartnerKey(db: Database, name: string): Promise<void> {
  await db.execute('UPDATE partners SET key_hash = NULL WHERE name = ?', [name])
}

export async function updateLastFetch(db: Database, name: string, fetchedAt: Date): Promise<void> {
  await db.execute('UPDATE partners SET last_fetched_at = ? WHERE name = ?', [fetchedAt, name])
}

export async function selectLatestFetch(db: Database): Promise<Date | null> {
  const row = await db.selectOne<Pick<PartnerRow, 'lastFetchedAt'>>(
    'SELECT MAX(last_fetched_at) AS last_fetched_at FROM partners'
  )
  return row?.lastFetchedAt ?? null
}
