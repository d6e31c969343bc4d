import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { Questionnaire } from '@/components/roommates/Questionnaire'
import { useApiQuery } from '@/hooks/common/useApiQuery'

export function LifestyleEditorScreen(): ReactElement {
  const { t } = useTranslation('roommates')
  const ownProfile = useApiQuery('/me/lifestyle-profile', {})
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('editor.title')} />
      <QueryView query={ownProfile} skeleton="form">
        {({ profile }) => <Questionnaire profile={profile} />}
      </QueryView>
    </Screen>
  )
}
