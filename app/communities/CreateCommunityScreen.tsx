import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { CommunityForm } from '@/components/communities/CommunityForm'
import type { ScreenProps } from '@/lib/navigation/routes'

export function CreateCommunityScreen({
  navigation
}: ScreenProps<'CreateCommunity'>): ReactElement {
  const { t } = useTranslation('communities')
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('editor.createTitle')} />
      <CommunityForm onSaved={(communityId) => navigation.replace('Community', { communityId })} />
    </Screen>
  )
}
