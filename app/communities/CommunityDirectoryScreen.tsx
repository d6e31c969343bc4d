import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { CommunityList } from '@/components/communities/CommunityList'
import { CreateCommunityButton } from '@/components/communities/CreateCommunityButton'

export function CommunityDirectoryScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Communities')} trailing={<CreateCommunityButton />} />
      <CommunityList />
    </Screen>
  )
}
