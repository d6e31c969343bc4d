import type { Context } from '../../context.ts'
import type { Module } from '../../module.ts'
import { deleteExpiredUploads, erasePersonalUploads } from './deletion.ts'
import { selectUploads } from './queries.ts'
import { mediaRoutes } from './routes.ts'
import { getMediaUrl } from './urls.ts'

async function exportUploads(context: Context, userId: string): Promise<Record<string, unknown>> {
  const uploads = await selectUploads(context.db, userId)
  return {
    uploads: uploads.map(({ id, purpose, createdAt }) => ({
      purpose,
      createdAt,
      url: purpose === 'id_document' ? null : getMediaUrl(context, id, 'full')
    }))
  }
}

export const mediaModule: Module = {
  name: 'media',
  routes: mediaRoutes,
  jobs: [{ name: 'delete-expired-uploads', cron: '40 3 * * *', run: deleteExpiredUploads }],
  listeners: { userErased: (context, { userId }) => erasePersonalUploads(context, userId) },
  exportUserData: exportUploads
}
