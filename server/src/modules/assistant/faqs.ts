import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { createPage, decodeIdCursor, type Page } from '../../http/pagination.ts'
import { MAX_FAQ_COUNT } from '../../rules/assistant.ts'
import { lockPropertyRecord } from '../properties/access.ts'
import { requirePermission } from '../workspaces/service.ts'
import { assistantErrors } from './errors.ts'
import * as queries from './faqQueries.ts'
import type { Faq, FaqInput, FaqListQuery } from './schemas.ts'

/** Checks that the FAQ's property is the workspace's own, and has room for one more. */
async function validateScope(context: Context, faq: Faq): Promise<void> {
  if (faq.propertyId) {
    const property = await lockPropertyRecord(context, faq.propertyId)
    if (property.workspaceId !== faq.workspaceId) throw commonErrors.not_found()
  }
  const siblingCount = await queries.countSiblingFaqs(context.db, faq)
  if (siblingCount >= MAX_FAQ_COUNT) throw assistantErrors.faq_limit_reached()
}

async function requireManagedFaq(context: Context, userId: string, id: string): Promise<Faq> {
  const faq = requireFound(await queries.selectFaq(context.db, id))
  await requirePermission(context, userId, faq.workspaceId, 'manage')
  return faq
}

export async function listFaqs(
  context: Context,
  userId: string,
  workspaceId: string,
  { propertyId, workspaceWideOnly, cursor, limit }: FaqListQuery
): Promise<Page<Faq>> {
  await requirePermission(context, userId, workspaceId, 'read')
  const rows = await queries.selectFaqs(
    context.db,
    { workspaceId, propertyId: workspaceWideOnly ? null : propertyId },
    { beforeId: decodeIdCursor(cursor), limit: limit + 1 }
  )
  return createPage(rows, limit, ({ id }) => id)
}

export function createFaq(
  context: Context,
  userId: string,
  workspaceId: string,
  { question, answer, propertyId = null }: FaqInput
): Promise<Faq> {
  return runInTransaction(context, async (transaction) => {
    await requirePermission(transaction, userId, workspaceId, 'manage')
    const faq = { id: createId(), workspaceId, propertyId, question, answer }
    await validateScope(transaction, faq)
    await queries.insertFaq(transaction.db, faq)
    return faq
  })
}

export function updateFaq(
  context: Context,
  userId: string,
  id: string,
  changes: Partial<FaqInput>
): Promise<Faq> {
  return runInTransaction(context, async (transaction) => {
    const storedFaq = await requireManagedFaq(transaction, userId, id)
    const faq = { ...storedFaq, ...changes }
    if (faq.propertyId !== storedFaq.propertyId) await validateScope(transaction, faq)
    await queries.updateFaq(transaction.db, faq)
    return faq
  })
}

export async function deleteFaq(context: Context, userId: string, id: string): Promise<void> {
  await requireManagedFaq(context, userId, id)
  await queries.deleteFaq(context.db, id)
}
