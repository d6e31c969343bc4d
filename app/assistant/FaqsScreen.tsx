import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { FaqList } from '@/components/assistant/FaqList'
import { PropertyFaqs } from '@/components/assistant/PropertyFaqs'
import { AppText } from '@/components/common/AppText'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import type { ScreenProps } from '@/lib/navigation/routes'

export function FaqsScreen({ route }: ScreenProps<'Faqs'>): ReactElement {
  const { t } = useTranslation('assistant')
  const workspace = useWorkspace()
  const propertyId = route.params?.propertyId

  return (
    <Screen>
      <ScreenHeader title={t(propertyId ? 'title' : 'faqs.workspaceTitle')} />
      {propertyId ? (
        <PropertyFaqs propertyId={propertyId} />
      ) : (
        <FaqList
          workspaceId={workspace.id}
          header={<AppText color="muted">{t('faqs.workspaceIntro')}</AppText>}
        />
      )}
    </Screen>
  )
}
