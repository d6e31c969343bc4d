import type { Context, SessionUser } from '../../src/context.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import type { TestLogins } from '../testLogins.ts'

export type SeedContext = {
  context: Context
  logins: TestLogins
  /** Sample renters other than the renter login. The first eight have a verified ID. */
  renters: User[]
}

/** Returns `user` in the form that services take for the caller. */
export function toSessionUser({ id, name, roles, language }: User): SessionUser {
  return { id, name, roles, language, sessionId: id }
}
