import type { Files } from '@/lib/device/DeviceServices'
import { deleteFormDraft, useFormDraftStore } from '@/lib/stores/formDrafts'
import { DAY_MS } from '@/server/src/rules/calendar'
import { UNATTACHED_MEDIA_LIFETIME_DAYS } from '@/server/src/rules/media'

import type { DraftPhoto, ListingValues } from './form'

// A day short of the server's limit, so that no upload expires while the editor is open.
const UPLOAD_REUSE_MS = (UNATTACHED_MEDIA_LIFETIME_DAYS - 1) * DAY_MS

/** `id` is the property's, or the workspace's for a listing that is not on the server yet. */
export function getDraftKey(id: string): string {
  return `listing:${id}`
}

export function useStoredDraft(draftKey: string): ListingValues | undefined {
  return useFormDraftStore(({ valuesByKey }) => valuesByKey[draftKey] as ListingValues | undefined)
}

export function isUploadExpired({ url, uploadedAt }: DraftPhoto): boolean {
  return url !== null && uploadedAt !== undefined && Date.now() - uploadedAt > UPLOAD_REUSE_MS
}

export function deleteLocalCopies(files: Files, photos: DraftPhoto[]): void {
  for (const { uri, isLocal } of photos) if (isLocal) void files.deleteRetained(uri)
}

export function discardStoredDraft(files: Files, draftKey: string): void {
  const draft = useFormDraftStore.getState().valuesByKey[draftKey] as ListingValues | undefined
  deleteLocalCopies(files, draft?.photos ?? [])
  deleteFormDraft(draftKey)
}
