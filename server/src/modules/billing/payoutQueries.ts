import type { Database } from '../../database/database.ts'

export type PayeeRow = { merchantReference: string | null; isOwnerActive: boolean }

export const PAYEE_COLUMNS = "payout.merchant_reference, owner.status = 'active' AS is_owner_active"

/** Follows a workspace aliased `w`. */
export const PAYEE_JOINS = `JOIN users owner ON owner.id = w.owner_id
  LEFT JOIN payout_accounts payout ON payout.workspace_id = w.id`

export function selectPayee(db: Database, workspaceId: string): Promise<PayeeRow | undefined> {
  return db.selectOne(`SELECT ${PAYEE_COLUMNS} FROM workspaces w ${PAYEE_JOINS} WHERE w.id = ?`, [
    workspaceId
  ])
}

export async function upsertPayoutAccount(
  db: Database,
  workspaceId: string,
  merchantReference: string
): Promise<void> {
  await db.execute(
    `INSERT INTO payout_accounts (workspace_id, merchant_reference) VALUES (?, ?)
     ON DUPLICATE KEY UPDATE merchant_reference = VALUES(merchant_reference)`,
    [workspaceId, merchantReference]
  )
}

export function selectOwnedPayoutAccounts(
  db: Database,
  ownerId: string
): Promise<{ workspaceId: string; merchantReference: string }[]> {
  return db.selectAll(
    `SELECT a.workspace_id, a.merchant_reference FROM payout_accounts a
     JOIN workspaces w ON w.id = a.workspace_id WHERE w.owner_id = ?`,
    [ownerId]
  )
}

export async function deleteOwnedPayoutAccounts(db: Database, ownerId: string): Promise<void> {
  await db.execute(
    `DELETE a FROM payout_accounts a JOIN workspaces w ON w.id = a.workspace_id
     WHERE w.owner_id = ?`,
    [ownerId]
  )
}
