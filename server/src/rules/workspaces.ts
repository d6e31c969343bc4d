export const WORKSPACE_ROLES = ['admin', 'agent', 'viewer'] as const
export const WORKSPACE_PLANS = ['solo', 'enterprise'] as const

export const MAX_WORKSPACE_NAME_LENGTH = 100
export const MEMBER_INVITATION_DAYS = 14

export type WorkspaceRole = (typeof WORKSPACE_ROLES)[number]
export type WorkspacePlan = (typeof WORKSPACE_PLANS)[number]

const ROLES_BY_PERMISSION = {
  /** Listings, templates, FAQs, office hours and members. */
  read: ['admin', 'agent', 'viewer'],
  /** Tenants, leases, billing, and inquiries regardless of assignee. */
  readAll: ['admin', 'viewer'],
  /** Viewing slots, inquiries and their conversations. An agent must also be the assignee. */
  handleInquiries: ['admin', 'agent'],
  /** Every other write. */
  manage: ['admin']
} satisfies Record<string, WorkspaceRole[]>

export type WorkspacePermission = keyof typeof ROLES_BY_PERMISSION

export function hasPermission(role: WorkspaceRole, permission: WorkspacePermission): boolean {
  return ROLES_BY_PERMISSION[permission].some((allowedRole) => allowedRole === role)
}
