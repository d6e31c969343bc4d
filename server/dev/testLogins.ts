import type { Context } from '../src/context.ts'
import { signUp } from '../src/modules/accounts/authentication.ts'
import { selectUserByIdentifier } from '../src/modules/accounts/queries.ts'
import type { User } from '../src/modules/accounts/schemas.ts'
import { getUser, grantRole } from '../src/modules/accounts/service.ts'
import { insertMember } from '../src/modules/workspaces/queries.ts'
import { createWorkspace } from '../src/modules/workspaces/service.ts'

const TEST_PASSWORD = 'pugad-dev-password'

export type TestLogins = Record<
  'renter' | 'landlord' | 'moderator' | 'admin' | 'agent' | 'viewer',
  User
>

/** Returns the user `<loginName>@pugad.test`, and signs them up first if needed. */
export async function ensureUser(
  context: Context,
  loginName: string,
  name: string,
  role: 'renter' | 'landlord' = 'renter'
): Promise<User> {
  const identifier = { email: `${loginName}@pugad.test`, phone: null }
  const existing = await selectUserByIdentifier(context.db, identifier)
  if (existing) return getUser(context, existing.id)
  return (await signUp(context, { name, identifier, password: TEST_PASSWORD, role })).user
}

async function ensureEnterpriseWorkspace(context: Context, logins: TestLogins): Promise<void> {
  if (logins.admin.workspaces.length > 0) return
  const workspaceId = await createWorkspace(context, logins.admin.id, 'Katipunan Studios')
  await context.db.execute("UPDATE workspaces SET plan = 'enterprise' WHERE id = ?", [workspaceId])
  for (const role of ['agent', 'viewer'] as const) {
    const createdAt = context.clock.now()
    await insertMember(context.db, { workspaceId, userId: logins[role].id, role, createdAt })
  }
}

async function ensureUsers(context: Context): Promise<TestLogins> {
  return {
    renter: await ensureUser(context, 'renter', 'Bea Santos'),
    landlord: await ensureUser(context, 'landlord', 'Cora Reyes', 'landlord'),
    moderator: await ensureUser(context, 'moderator', 'Miguel Dizon'),
    admin: await ensureUser(context, 'admin', 'Andrea Lim'),
    agent: await ensureUser(context, 'agent', 'Ramon Mendoza'),
    viewer: await ensureUser(context, 'viewer', 'Vicky Tan')
  }
}

/** Creates the logins that `dev/README.md` lists, and no listings. */
export async function ensureTestLogins(context: Context): Promise<TestLogins> {
  const logins = await ensureUsers(context)
  await grantRole(context, logins.moderator.id, 'moderator')
  await ensureEnterpriseWorkspace(context, logins)
  return ensureUsers(context)
}
