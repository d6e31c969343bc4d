import type { Context } from '../../context.ts'
import { isDuplicateKeyError } from '../../database/database.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { requireFound } from '../../http/errors.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts'
import { requireCity, searchCities } from '../cities/service.ts'
import { communityErrors } from './errors.ts'
import * as queries from './queries.ts'
import type { CommunitiesQuery, Community, CommunityBody, CommunityDetail } from './schemas.ts'

export async function getCommunity(
  { db }: Context,
  viewerId: string,
  communityId: string
): Promise<Community> {
  return requireFound(await queries.selectCommunity(db, viewerId, communityId))
}

export async function getCommunityDetail(
  context: Context,
  viewerId: string,
  communityId: string
): Promise<CommunityDetail> {
  const community = await getCommunity(context, viewerId, communityId)
  return { ...community, city: await requireCity(context, community.cityCode, 'cityCode') }
}

/** When no community matches the text, reads it as a city, so that "QC" finds Quezon City's. */
async function searchCommunities(
  context: Context,
  viewerId: string,
  query: CommunitiesQuery,
  after: Community | undefined
): Promise<Community[]> {
  const rows = await queries.selectCommunities(context.db, viewerId, query, after)
  if (rows.length > 0 || query.query === '') return rows
  const [city] = (await searchCities(context, { query: query.query, limit: 1 })).items
  if (!city) return []
  const cityQuery = { ...query, query: '', cityCode: city.code }
  return queries.selectCommunities(context.db, viewerId, cityQuery, after)
}

export async function listCommunities(
  context: Context,
  viewerId: string,
  query: CommunitiesQuery
): Promise<Page<Community>> {
  const afterId = decodeCursor(query.cursor, idInput)
  const after = afterId ? await getCommunity(context, viewerId, afterId) : undefined
  const rows = await searchCommunities(context, viewerId, query, after)
  return createPage(rows, query.limit, ({ id }) => id)
}

function rethrowNameConflict(error: unknown): never {
  throw isDuplicateKeyError(error) ? communityErrors.community_name_taken('name') : error
}

export async function createCommunity(
  context: Context,
  moderatorId: string,
  body: CommunityBody
): Promise<Community> {
  await requireCity(context, body.cityCode, 'cityCode')
  const id = createId()
  await queries
    .insertCommunity(context.db, id, body, context.clock.now())
    .catch(rethrowNameConflict)
  return getCommunity(context, moderatorId, id)
}

export async function editCommunity(
  context: Context,
  moderatorId: string,
  communityId: string,
  body: CommunityBody
): Promise<Community> {
  await requireCity(context, body.cityCode, 'cityCode')
  await queries.updateCommunity(context.db, communityId, body).catch(rethrowNameConflict)
  return getCommunity(context, moderatorId, communityId)
}

/** Idempotent. The community's row lock keeps `member_count` exact under concurrent calls. */
export function setMembership(
  context: Context,
  userId: string,
  communityId: string,
  isJoined: boolean
): Promise<Community> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction
    requireFound(await queries.lockCommunity(db, communityId))
    const difference = isJoined
      ? await queries.insertMembership(db, communityId, userId, clock.now())
      : -(await queries.deleteMembership(db, communityId, userId))
    await queries.addToMemberCount(db, communityId, difference)
    return getCommunity(transaction, userId, communityId)
  })
}
