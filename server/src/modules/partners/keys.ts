import type { Context } from '../../context.ts'
import { createToken, hashToken } from '../../database/ids.ts'
import { defineErrors, requireFound } from '../../http/errors.ts'
import * as queries from './partnerQueries.ts'

const partnerErrors = defineErrors({
  invalid_partner_key: [401, 'The partner key is missing, wrong or revoked']
})

/** Replaces the partner's previous key, if any. Only the new key's hash is stored. */
export async function issuePartnerKey(
  { db, clock }: Context,
  name: string
): Promise<{ name: string; key: string }> {
  const key = createToken()
  await queries.upsertPartnerKey(db, { name, keyHash: hashToken(key), keyIssuedAt: clock.now() })
  return { name, key }
}

export async function revokePartnerKey({ db }: Context, name: string): Promise<queries.PartnerRow> {
  await queries.clearPartnerKey(db, name)
  return requireFound(await queries.selectPartnerByName(db, name))
}

/** Returns the name of the partner that holds `key`, or throws a 401. */
export async function authenticatePartner(
  { db }: Context,
  key: string | undefined
): Promise<string> {
  const partner = key && (await queries.selectPartnerByKey(db, hashToken(key)))
  if (!partner) throw partnerErrors.invalid_partner_key()
  return partner.name
}
