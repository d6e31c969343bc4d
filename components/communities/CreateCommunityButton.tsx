import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

/** Renders only for moderators. */
export function CreateCommunityButton(): ReactElement | null {
  const { t } = useTranslation('communities')
  const navigation = useAppNavigation()
  if (!useCurrentUser().roles.includes('moderator')) return null
  return (
    <IconButton
      icon="add"
      label={t('editor.createTitle')}
      onPress={() => navigation.navigate('CreateCommunity')}
    />
  )
}
