import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { getDraftKey, useStoredDraft } from '@/lib/listings/drafts'

type StoredDraftNoticeProps = { workspaceId: string; propertyId?: string }

/** Leads back to work that is only on this phone: edits to `propertyId`, or else a new listing. */
export function StoredDraftNotice({
  workspaceId,
  propertyId
}: StoredDraftNoticeProps): ReactElement | null {
  const { t } = useTranslation(['listings', 'common'])
  const navigation = useAppNavigation()
  const draft = useStoredDraft(getDraftKey(propertyId ?? workspaceId))
  if (!draft) return null
  return (
    <Notice
      tone="neutral"
      icon="create-outline"
      title={propertyId ? t('manage.unsavedEdits') : draft.title.trim() || t('untitled')}
      message={t('manager.unfinished')}
      action={{
        label: t('common:actions.continue'),
        onPress: () => navigation.navigate('ListingEditor', { propertyId })
      }}
    />
  )
}
