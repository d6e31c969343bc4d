import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { IdCaptureSteps } from '@/components/verification/IdCaptureSteps'
import { IdStatusView } from '@/components/verification/IdStatusView'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import { showSuccessToast } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'

export function IdVerificationScreen({
  navigation,
  route
}: ScreenProps<'IdVerification'>): ReactElement {
  const { t } = useTranslation('verification')
  const { idStatus, idRejectReason } = useCurrentUser()
  const [isResubmitting, setIsResubmitting] = useState(false)
  const propertyId = route.params?.applyToPropertyId
  useClearNotifications('/id-verification')

  function handleSubmitted(): void {
    if (!propertyId) return setIsResubmitting(false)
    showSuccessToast(t('confirm.sent'))
    navigation.replace('Apply', { propertyId })
  }

  return (
    <Screen>
      <ScreenHeader title={t(idStatus === 'verified' ? 'status.verified.header' : 'title')} />
      {idStatus === 'none' || isResubmitting ? (
        <IdCaptureSteps isForApplication={Boolean(propertyId)} onSubmitted={handleSubmitted} />
      ) : (
        <IdStatusView
          status={idStatus}
          rejectReason={idRejectReason}
          onResubmit={() => setIsResubmitting(true)}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  )
}
