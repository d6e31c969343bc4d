import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { toPropertySummary, type PropertySummary } from '../properties/summary.ts'
import { communityErrors } from './errors.ts'
import * as queries from './postQueries.ts'
import type { PostBody } from './schemas.ts'
import { getCommunity } from './service.ts'

export async function createPost(
  context: Context,
  authorId: string,
  communityId: string,
  { body, propertyId }: PostBody
): Promise<{ id: string }> {
  const { isJoined } = await getCommunity(context, authorId, communityId)
  if (!isJoined) throw communityErrors.community_membership_required()
  if (propertyId && !(await queries.selectIsPropertyPublic(context.db, propertyId))) {
    throw communityErrors.post_property_unavailable('propertyId')
  }
  const id = createId()
  await queries.insertPost(context.db, {
    id,
    communityId,
    authorId,
    propertyId: propertyId ?? null,
    body,
    createdAt: context.clock.now()
  })
  return { id }
}

export async function getPost({ db }: Context, postId: string): Promise<queries.PostRow> {
  return requireFound(await queries.selectPost(db, postId))
}

/** Performs no access check, and succeeds when the post is already gone. */
export function removePost({ db }: Context, postId: string): Promise<void> {
  return queries.deletePost(db, postId)
}

export async function deleteOwnPost(
  context: Context,
  userId: string,
  postId: string
): Promise<void> {
  const { authorId } = await getPost(context, postId)
  if (authorId !== userId) throw commonErrors.not_found()
  await removePost(context, postId)
}

export async function listAttachableProperties(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<PropertySummary>> {
  const beforeId = decodeIdCursor(cursor)
  const rows = await queries.selectAttachableProperties(context.db, userId, beforeId, limit + 1)
  const summaries = rows.map((row) => toPropertySummary(context, row))
  return createPage(summaries, limit, ({ id }) => id)
}
