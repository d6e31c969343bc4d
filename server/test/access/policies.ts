/**
 * `owner` is the workspace's admin, `renter` the other party to its records, and `agent` a member
 * to whom nothing is assigned.
 */
export const ACTORS = [
  'anonymous',
  'otherRenter',
  'otherAdmin',
  'moderator',
  'agent',
  'viewer',
  'renter',
  'owner'
]

function createPolicy(defaultStatus, statuses) {
  return { ...Object.fromEntries(ACTORS.map((actor) => [actor, defaultStatus])), ...statuses }
}

export const PUBLIC = createPolicy(200, {})
export const SIGNED_IN = createPolicy(200, { anonymous: 401 })
export const MODERATOR = createPolicy(403, { anonymous: 401, moderator: 200 })
export const RENTER = createPolicy(404, { anonymous: 401, renter: 200 })

export const MEMBERS = createPolicy(404, { anonymous: 401, owner: 200, agent: 200, viewer: 200 })
export const ADMIN_AND_VIEWER = { ...MEMBERS, agent: 403 }
export const ADMIN_AND_AGENT = { ...MEMBERS, viewer: 403 }
export const ADMIN = { ...MEMBERS, agent: 403, viewer: 403 }

export const READ_INQUIRY = { ...MEMBERS, agent: 404 }
export const WRITE_INQUIRY = { ...READ_INQUIRY, viewer: 403 }
export const READ_CONVERSATION = { ...READ_INQUIRY, renter: 200 }
export const WRITE_CONVERSATION = { ...WRITE_INQUIRY, renter: 200 }

export const READ_LEASE = { ...ADMIN_AND_VIEWER, renter: 200 }
export const WRITE_LEASE = { ...ADMIN, renter: 403 }
export const TENANT = { ...ADMIN, owner: 403, renter: 200 }

/** A workspace's own members cannot rent from it. */
export const OUTSIDERS = { ...SIGNED_IN, owner: 409, agent: 409, viewer: 409 }
