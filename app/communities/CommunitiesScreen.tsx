import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/TabHeader'
import { CommunityList } from '@/components/communities/CommunityList'
import { CreateCommunityButton } from '@/components/communities/CreateCommunityButton'

export function CommunitiesScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <TabHeader title={t('tabs.Communities')}>
        <CreateCommunityButton />
      </TabHeader>
      <CommunityList />
    </Screen>
  )
}
