import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { CommunityForm } from '@/components/communities/CommunityForm'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { ScreenProps } from '@/lib/navigation/routes'

export function EditCommunityScreen({
  navigation,
  route
}: ScreenProps<'EditCommunity'>): ReactElement {
  const { t } = useTranslation('communities')
  const query = useApiQuery('/communities/{id}', { params: { id: route.params.communityId } })
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('editor.editTitle')} />
      <QueryView query={query} skeleton="form">
        {(community) => <CommunityForm community={community} onSaved={() => navigation.goBack()} />}
      </QueryView>
    </Screen>
  )
}
