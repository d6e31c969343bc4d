import type { Context } from '../../context.ts'
import { createId } from '../../database/ids.ts'
import { requireFound } from '../../http/errors.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts'
import { MAX_TEMPLATE_COUNT } from '../../rules/assistant.ts'
import { requirePermission } from '../workspaces/service.ts'
import { assistantErrors } from './errors.ts'
import type { Template, TemplateInput } from './schemas.ts'
import * as queries from './templateQueries.ts'

async function requireManagedTemplate(
  context: Context,
  userId: string,
  id: string
): Promise<Template> {
  const template = requireFound(await queries.selectTemplate(context.db, id))
  await requirePermission(context, userId, template.workspaceId, 'manage')
  return template
}

/** Oldest first, so that adding a template does not move the ones that staff know by position. */
export async function listTemplates(
  context: Context,
  userId: string,
  workspaceId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Template>> {
  await requirePermission(context, userId, workspaceId, 'read')
  const afterId = decodeCursor(cursor, idInput) ?? ''
  const rows = await queries.selectTemplates(context.db, workspaceId, afterId, limit + 1)
  return createPage(rows, limit, ({ id }) => id)
}

export async function createTemplate(
  context: Context,
  userId: string,
  workspaceId: string,
  input: TemplateInput
): Promise<Template> {
  await requirePermission(context, userId, workspaceId, 'manage')
  const templateCount = await queries.countTemplates(context.db, workspaceId)
  if (templateCount >= MAX_TEMPLATE_COUNT) throw assistantErrors.template_limit_reached()
  const template = { id: createId(), workspaceId, ...input }
  await queries.insertTemplate(context.db, template)
  return template
}

export async function updateTemplate(
  context: Context,
  userId: string,
  id: string,
  changes: Partial<TemplateInput>
): Promise<Template> {
  const template = { ...(await requireManagedTemplate(context, userId, id)), ...changes }
  await queries.updateTemplate(context.db, template)
  return template
}

export async function deleteTemplate(context: Context, userId: string, id: string): Promise<void> {
  await requireManagedTemplate(context, userId, id)
  await queries.deleteTemplate(context.db, id)
}
