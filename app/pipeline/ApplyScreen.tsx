import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ApplicationForm } from '@/components/pipeline/ApplicationForm'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ApplyScreen({ navigation, route }: ScreenProps<'Apply'>): ReactElement {
  const { t } = useTranslation('pipeline')
  const { propertyId, answers } = route.params
  const [isSent, setIsSent] = useState(false)
  const propertyQuery = useApiQuery('/properties/{id}', { params: { id: propertyId } })
  const { data } = useApiQuery('/me/applications', { query: { propertyId, isOpen: true } })
  const existing = !answers && !isSent && data?.items.find(({ moveInDate }) => moveInDate !== null)

  function showApplication(inquiryId: string): void {
    setIsSent(true)
    navigation.popTo('Application', { inquiryId })
  }

  return (
    <Screen>
      <ScreenHeader title={t(answers ? 'apply.editTitle' : 'apply.title')} leading="close" />
      {existing ? (
        <ScreenBody>
          <EmptyState
            icon="document-text-outline"
            title={t('apply.existingTitle')}
            message={t('apply.existingMessage')}
            action={{ label: t('apply.viewExisting'), onPress: () => showApplication(existing.id) }}
          />
        </ScreenBody>
      ) : (
        <QueryView query={propertyQuery} skeleton="form">
          {(property) => (
            <ApplicationForm property={property} answers={answers} onSent={showApplication} />
          )}
        </QueryView>
      )}
    </Screen>
  )
}
