import type { Context } from './context.ts'

/** Changes that modules other than the publisher must react to. */
type DomainEvents = {
  /** `users.id_status` changed. */
  idStatusChanged: { userId: string }
  /** `users.status` changed to `active`, `suspended` or `deleting`. */
  userStatusChanged: { userId: string; status: 'active' | 'suspended' | 'deleting' }
  /** Each module erases its personal data. The `users` row is blanked afterwards and remains. */
  userErased: { userId: string }
  userBlocked: { blockerId: string; blockedId: string }
  /** A member's role changed; `role` is null when the member was removed. */
  memberChanged: { workspaceId: string; userId: string; role: string | null }
  workspaceOwnerChanged: { workspaceId: string }
  /** A `properties` row, its photos or its leases changed. */
  propertyChanged: { propertyId: string }
  inquiryAssigned: { renterId: string; propertyId: string; previousAssigneeId: string | null }
  inquiryOpenedOrClosed: { renterId: string; propertyId: string }
  /** The user lost every inquiry in the workspace, or in all of them when `workspaceId` is null. */
  assigneeCleared: { userId: string; workspaceId: string | null }
  /** The tenant signed the lease. */
  leaseSigned: { leaseId: string }
  /** A lease's end date moved earlier, or the lease was cancelled before signing. */
  leaseShortened: { leaseId: string }
}

export type EventListeners = {
  [Name in keyof DomainEvents]?: (context: Context, event: DomainEvents[Name]) => Promise<void>
}

/** Runs every module's listener in order, inside the caller's transaction. */
export async function publishEvent<Name extends keyof DomainEvents>(
  context: Context,
  name: Name,
  event: DomainEvents[Name]
): Promise<void> {
  for (const module of context.modules) await module.listeners?.[name]?.(context, event)
}
