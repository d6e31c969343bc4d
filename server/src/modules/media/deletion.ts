import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { DAY_MS } from '../../rules/calendar.ts'
import { UNATTACHED_MEDIA_LIFETIME_DAYS } from '../../rules/media.ts'
import * as queries from './queries.ts'
import { getMediaKey } from './urls.ts'

const CLEANUP_BATCH_SIZE = 100

/** Files go first: after a storage failure the row remains, and the next run retries. */
async function deleteImages(
  { db, mediaStorage }: Context,
  rows: queries.MediaRow[]
): Promise<void> {
  for (const { id, purpose } of rows) {
    if (purpose === 'id_document') {
      await mediaStorage.delete('private', getMediaKey(id, 'full'))
    } else {
      await mediaStorage.delete('public', getMediaKey(id, 'full'))
      await mediaStorage.delete('public', getMediaKey(id, 'card'))
    }
    await queries.deleteMedia(db, id)
  }
}

/** Deletes those of `mediaIds` that no property, ID submission or profile refers to. */
export async function deleteUnattachedMedia(context: Context, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return
  await runInTransaction(context, async (transaction) => {
    await queries.lockMedia(transaction.db, mediaIds)
    await deleteImages(transaction, await queries.selectUnattachedMedia(transaction.db, mediaIds))
  })
}

export async function deleteExpiredUploads(context: Context): Promise<void> {
  const { db, clock } = context
  const createdBefore = new Date(clock.now().getTime() - UNATTACHED_MEDIA_LIFETIME_DAYS * DAY_MS)
  let afterId: string | undefined = ''
  while (afterId !== undefined) {
    const rows = await queries.selectExpiredMedia(db, createdBefore, afterId, CLEANUP_BATCH_SIZE)
    const mediaIds: string[] = rows.map(({ id }) => id)
    await deleteUnattachedMedia(context, mediaIds)
    afterId = mediaIds.at(-1)
  }
}

export async function erasePersonalUploads(context: Context, userId: string): Promise<void> {
  await deleteImages(context, await queries.selectPersonalUploads(context.db, userId))
}
