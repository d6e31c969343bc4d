import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { RequestList } from '@/components/roommates/RequestList'

export function RoommateRequestsScreen(): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <Screen>
      <ScreenHeader title={t('requests.screenTitle')} />
      <RequestList />
    </Screen>
  )
}
