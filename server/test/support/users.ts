import { createId } from '../../src/database/ids.ts'
import { hashPassword } from '../../src/modules/accounts/passwords.ts'
import { insertUser } from '../../src/modules/accounts/queries.ts'
import { grantRole, setIdStatus } from '../../src/modules/accounts/service.ts'
import { createSession } from '../../src/modules/accounts/sessions.ts'
import { insertMember } from '../../src/modules/workspaces/queries.ts'
import { listMemberships } from '../../src/modules/workspaces/service.ts'
import type { IdStatus, Language, UserRole } from '../../src/rules/accounts.ts'
import type { WorkspaceRole } from '../../src/rules/workspaces.ts'
import { createApiClient, type ApiClient } from './apiClient.ts'
import type { LaunchedServer } from './launchServer.ts'

export const TEST_PASSWORD = 'correct horse battery'

export type TestUser = { id: string; name: string; email: string; token: string; api: ApiClient }
export type TestMember = TestUser & { workspaceId: string }

type UserOptions = { name?: string; idStatus?: IdStatus; language?: Language; role?: UserRole }

const passwordHash = hashPassword(TEST_PASSWORD)

/** Creates a signed-in user: a renter with a verified ID unless `options` says otherwise. */
export async function createUser(
  server: LaunchedServer,
  { name = 'Bea Santos', idStatus = 'verified', language = 'en', role = 'renter' }: UserOptions = {}
): Promise<TestUser> {
  const { context } = server
  const id = createId()
  const email = `user.${id.slice(-12)}@pugad.test`
  await insertUser(context.db, {
    id,
    name,
    email,
    phone: null,
    passwordHash: await passwordHash,
    language,
    createdAt: context.clock.now()
  })
  await grantRole(context, id, role)
  await setIdStatus(context, id, idStatus)
  const token = await createSession(context, id)
  // Tests move the clock by months and expect their sessions to survive.
  await context.db.execute("UPDATE sessions SET expires_at = '2099-01-01' WHERE user_id = ?", [id])
  return { id, name, email, token, api: createApiClient(() => server.url, token) }
}

export async function createLandlord(
  server: LaunchedServer,
  options: UserOptions = {}
): Promise<TestMember> {
  const user = await createUser(server, { name: 'Cora Reyes', role: 'landlord', ...options })
  const [workspace] = await listMemberships(server.context, user.id)
  if (!workspace) throw new Error(`Landlord ${user.id} has no workspace`)
  return { ...user, workspaceId: workspace.id }
}

export async function createModerator(server: LaunchedServer): Promise<TestUser> {
  const user = await createUser(server, { name: 'Miguel Dizon' })
  await grantRole(server.context, user.id, 'moderator')
  return user
}

export async function createMember(
  server: LaunchedServer,
  workspaceId: string,
  role: WorkspaceRole,
  options: UserOptions = {}
): Promise<TestMember> {
  const user = await createUser(server, { name: 'Ramon Mendoza', ...options })
  const { db, clock } = server.context
  await insertMember(db, { workspaceId, userId: user.id, role, createdAt: clock.now() })
  return { ...user, workspaceId }
}
