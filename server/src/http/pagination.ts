import { z } from 'zod'

import { commonErrors } from './errors.ts'
import { idInput } from './fields.ts'

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20)
})

export type PageQuery = z.output<typeof pageQuery>
export type Page<Item> = { items: Item[]; nextCursor: string | null }

export function createPageSchema<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

/** Builds a page from a query that selected `limit + 1` rows. `getSortKey` becomes the cursor. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown
): Page<Row> {
  const items = rows.slice(0, limit)
  const lastItem = items.at(-1)
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null }
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
  return { items, nextCursor }
}

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>
): Key | undefined {
  if (!cursor) return undefined
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw commonErrors.invalid('cursor')
  }
}

/** For lists ordered by `id DESC`: returns the bound for `id < ?`. */
export function decodeIdCursor(cursor: string | undefined): string {
  return decodeCursor(cursor, idInput) ?? 'ffffffff-ffff-ffff-ffff-ffffffffffff'
}
