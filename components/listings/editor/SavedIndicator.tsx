import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { useStoredDraft } from '@/lib/listings/drafts'

type SavedIndicatorProps = { draftKey: string; isDraft: boolean }

/** Edits to a submitted listing are stored too, but "Saved" would suggest that renters see them. */
export function SavedIndicator({ draftKey, isDraft }: SavedIndicatorProps): ReactElement | null {
  const { t } = useTranslation('listings')
  if (!useStoredDraft(draftKey)) return null
  return (
    <AppText variant="caption" color="muted">
      {t(isDraft ? 'editor.saved' : 'editor.edited')}
    </AppText>
  )
}
