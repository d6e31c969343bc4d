import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { commonErrors } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { toCard, type ListingCard } from './cards.ts'
import { insertSave, selectSavedCards } from './savedQueries.ts'

/** Idempotent. Throws a 404 unless the listing is public. */
export async function saveProperty(
  { db }: Context,
  userId: string,
  propertyId: string
): Promise<void> {
  const isPublic = await insertSave(db, { id: createId(), userId, propertyId })
  if (!isPublic) throw commonErrors.not_found()
}

/** A saved listing that is not public is left out, and returns when it is published again. */
export async function listSavedProperties(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<ListingCard>> {
  const rows = await selectSavedCards(context.db, userId, decodeIdCursor(cursor), limit + 1)
  const page = createPage(rows, limit, (row) => row.saveId)
  return { ...page, items: page.items.map((row) => toCard(context, row)) }
}
