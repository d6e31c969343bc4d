import type { Database } from '../../database/database.ts'
import type { InvitationStatus, LeaseTerms } from '../../rules/leases.ts'
import type { Contact } from '../system/email.ts'

export type NewInvitation = LeaseTerms &
  Contact & {
    id: string
    workspaceId: string
    propertyId: string
    inviterId: string
    fileId: string | null
    sentAt: Date
    expiresAt: Date
  }

export type InvitationRow = NewInvitation & {
  status: InvitationStatus
  leaseId: string | null
  tenantId: string | null
  inviterName: string
  workspaceName: string
  propertyTitle: string
  pricePhp: number
  coverPhotoId: string | null
  /** False when the owner or the inviter is not active, or the inviter is no longer an admin. */
  isAuthorized: boolean
}

const SELECT_INVITATIONS = `SELECT STRAIGHT_JOIN i.*, l.tenant_id, inviter.name AS inviter_name,
    w.name AS workspace_name, p.title AS property_title, p.price_php, p.cover_photo_id,
    (owner.status = 'active' AND inviter.status = 'active' AND m.role <=> 'admin') AS is_authorized
  FROM tenant_invitations i
  JOIN properties p ON p.id = i.property_id
  JOIN workspaces w ON w.id = i.workspace_id
  JOIN users owner ON owner.id = w.owner_id
  JOIN users inviter ON inviter.id = i.inviter_id
  LEFT JOIN members m ON m.workspace_id = i.workspace_id AND m.user_id = i.inviter_id
  LEFT JOIN leases l ON l.id = i.lease_id`

const CLEAR_PERSONAL_DATA = 'email = NULL, phone = NULL, file_id = NULL'

export async function insertInvitation(db: Database, row: NewInvitation): Promise<void> {
  await db.execute(
    `INSERT INTO tenant_invitations (id, workspace_id, property_id, inviter_id, email, phone,
       unit_label, start_date, end_date, rent_php, deposit_php, due_day, file_id, sent_at,
       expires_at)
     VALUES (?)`,
    [
      [
        ...[row.id, row.workspaceId, row.propertyId, row.inviterId, row.email, row.phone],
        ...[row.unitLabel, row.startDate, row.endDate, row.rentPhp, row.depositPhp, row.dueDay],
        ...[row.fileId, row.sentAt, row.expiresAt]
      ]
    ]
  )
}

export async function insertToken(db: Database, id: string, tokenHash: string): Promise<void> {
  await db.execute('INSERT INTO tenant_invitation_tokens (token_hash, invitation_id) VALUES (?)', [
    [tokenHash, id]
  ])
}

export function selectInvitation(db: Database, id: string): Promise<InvitationRow | undefined> {
  return db.selectOne(`${SELECT_INVITATIONS} WHERE i.id = ?`, [id])
}

export function selectInvitationByToken(
  db: Database,
  tokenHash: string
): Promise<InvitationRow | undefined> {
  return db.selectOne(
    `${SELECT_INVITATIONS}
     WHERE i.id = (SELECT invitation_id FROM tenant_invitation_tokens WHERE token_hash = ?)`,
    [tokenHash]
  )
}

export async function lockInvitation(db: Database, id: string): Promise<void> {
  await db.selectOne('SELECT id FROM tenant_invitations WHERE id = ? FOR UPDATE', [id])
}

export function selectOpenInvitations(
  db: Database,
  workspaceId: string,
  beforeId: string,
  limit: number
): Promise<InvitationRow[]> {
  return db.selectAll(
    `${SELECT_INVITATIONS} WHERE i.workspace_id = ? AND i.status = 'pending' AND i.id < ?
     ORDER BY i.id DESC LIMIT ?`,
    [workspaceId, beforeId, limit]
  )
}

export async function updateInvitationSent(
  db: Database,
  row: Pick<NewInvitation, 'id' | 'inviterId' | 'sentAt' | 'expiresAt'>
): Promise<void> {
  await db.execute(
    'UPDATE tenant_invitations SET inviter_id = ?, sent_at = ?, expires_at = ? WHERE id = ?',
    [row.inviterId, row.sentAt, row.expiresAt, row.id]
  )
}

export async function closeInvitation(
  db: Database,
  id: string,
  status: 'used' | 'revoked',
  leaseId: string | null = null
): Promise<void> {
  await db.execute(
    `UPDATE tenant_invitations SET status = ?, lease_id = ?, ${CLEAR_PERSONAL_DATA} WHERE id = ?`,
    [status, leaseId, id]
  )
}

export async function closeExpiredInvitations(db: Database, expiredBefore: Date): Promise<void> {
  await db.execute(
    `UPDATE tenant_invitations SET status = 'expired', ${CLEAR_PERSONAL_DATA}
     WHERE status = 'pending' AND expires_at < ?`,
    [expiredBefore]
  )
}

/** Revokes the pending invitations that the user sent, or that hold their email or phone. */
export async function closeUserInvitations(db: Database, userId: string): Promise<void> {
  await db.execute(
    `UPDATE tenant_invitations SET status = 'revoked', ${CLEAR_PERSONAL_DATA}
     WHERE status = 'pending' AND (inviter_id = ?
       OR email = (SELECT u.email FROM users u WHERE u.id = ?)
       OR phone = (SELECT u.phone FROM users u WHERE u.id = ?))`,
    [userId, userId, userId]
  )
}

export function selectInvitationExport(db: Database, inviterId: string): Promise<unknown[]> {
  return db.selectAll(
    `SELECT id, property_id, email, phone, unit_label, start_date, end_date, rent_php, deposit_php,
       due_day, status, sent_at
     FROM tenant_invitations WHERE inviter_id = ? ORDER BY id`,
    [inviterId]
  )
}
