import { useRef } from 'react'

import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { confirmAction } from '@/lib/feedback'

import { useAppNavigation } from './useAppNavigation'

/**
 * Asks before the screen closes while `hasUnsavedInput`. Returns a function to call just before
 * leaving after a successful save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        isDestructive: true
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return () => {
    isLeavingAllowed.current = true
  }
}
