import { seedSampleContent } from '../../server/dev/seed/sampleContent.ts'
import { ensureTestLogins } from '../../server/dev/testLogins.ts'
import { createSession } from '../../server/src/modules/accounts/sessions.ts'
import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createApiClient, type ApiClient } from '../../server/test/support/apiClient.ts'
import type { LaunchedServer } from '../../server/test/support/launchServer.ts'
import { sendInvitation } from '../../server/test/support/leases.ts'
import { createUser } from '../../server/test/support/users.ts'
import type { Login, Sample } from './screens.ts'

export type SeededSample = Sample & { users: Record<Login, { id: string } | undefined> }

export async function selectRow(
  server: LaunchedServer,
  sql: string,
  ...values: string[]
): Promise<Record<string, string>> {
  const row = await server.context.db.selectOne<Record<string, string>>(sql, values)
  if (!row) throw new Error(`The sample content has no row for: ${sql}`)
  return row
}

export async function createUserClient(
  server: LaunchedServer,
  user: { id: string }
): Promise<ApiClient> {
  return createApiClient(() => server.url, await createSession(server.context, user.id))
}

/** Seeds the sample content, and adds the records without which a screen would be empty. */
export async function seedSample(server: LaunchedServer): Promise<SeededSample> {
  await seedSampleContent(server.context)
  const logins = await ensureTestLogins(server.context)
  const { renter, landlord, admin, moderator } = logins
  const [renterApi, landlordApi, adminApi, moderatorApi] = await Promise.all(
    [renter, landlord, admin, moderator].map((user) => createUserClient(server, user))
  )
  const select = (sql: string, ...values: string[]) => selectRow(server, sql, ...values)
  const selectListing = (id: string) =>
    select('SELECT id, title AS name FROM properties WHERE id = ?', id)
  const workspaceId = landlord.workspaces[0].id
  const teamId = admin.workspaces[0].id

  const lease = await select('SELECT * FROM leases WHERE tenant_id = ?', renter.id)
  const unsignedLease = await select("SELECT * FROM leases WHERE status = 'invited'")
  const bill = await select(
    "SELECT id FROM bills WHERE lease_id = ? AND kind = 'statement' AND state = 'open'",
    lease.id
  )
  const conversation = await select(
    'SELECT id FROM conversations WHERE first_user_id = ? AND workspace_id = ?',
    renter.id,
    workspaceId
  )
  const application = await select(
    "SELECT * FROM inquiries WHERE renter_id = ? AND stage = 'viewing'",
    renter.id
  )
  const otherLandlord = await select("SELECT id FROM users WHERE email = 'landlord3@pugad.test'")
  const [match] = (await renterApi.get('/roommates/matches').expect(200)).body.items.filter(
    ({ connection }) => connection.status === 'none'
  )

  await renterApi.put(`/me/saved-properties/${lease.propertyId}`).expect(200)
  await renterApi.put(`/me/blocks/${otherLandlord.id}`).expect(200)
  const startDate = addDays(toManilaDate(new Date()), 30)
  const tenantInvitation = await sendInvitation({ api: landlordApi }, lease.propertyId, {
    startDate,
    endDate: addDays(startDate, 180)
  }).expect(200)
  const memberInvitation = await adminApi
    .post(`/workspaces/${teamId}/member-invitations`, {
      identifier: '0917 555 0188',
      role: 'agent'
    })
    .expect(200)

  return {
    users: {
      ...logins,
      guest: undefined,
      newRenter: await createUser(server, { name: 'Rico Valdez', idStatus: 'none' }),
      newTenant: { id: unsignedLease.tenantId }
    },
    apiUrl: server.url,
    workspaceId,
    listing: await selectListing(lease.propertyId),
    viewedListing: await selectListing(application.propertyId),
    listingInReview: await select(
      "SELECT id, title AS name FROM properties WHERE status = 'review' ORDER BY submitted_at"
    ),
    photoUrls: (await renterApi.get(`/properties/${lease.propertyId}`)).body.photos,
    leaseId: lease.id,
    unsignedLeaseId: unsignedLease.id,
    billId: bill.id,
    conversationId: conversation.id,
    applicationId: application.id,
    approvedInquiry: await select(
      `SELECT i.id, u.name FROM inquiries i JOIN users u ON u.id = i.renter_id
       WHERE i.workspace_id = ? AND i.stage = 'approved'`,
      teamId
    ),
    community: await select(
      `SELECT c.id, c.name FROM communities c JOIN community_members m ON m.community_id = c.id
       WHERE m.user_id = ?`,
      renter.id
    ),
    match: { id: match.userId, name: match.name },
    idSubmission: (await moderatorApi.get('/moderation/id-submissions')).body.items[0],
    tenantInvitationToken: tenantInvitation.body.token,
    memberInvitationToken: memberInvitation.body.token
  }
}
