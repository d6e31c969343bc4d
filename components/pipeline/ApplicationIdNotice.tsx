import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

/** Tells an applicant when their ID is what holds the application back. */
export function ApplicationIdNotice(): ReactElement | null {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  const { idStatus } = useCurrentUser()
  if (idStatus === 'verified') return null
  if (idStatus === 'pending') return <Notice icon="time" message={t('application.idPending')} />
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={t('application.idNeeded')}
      action={{
        label: t('application.verifyId'),
        onPress: () => navigation.navigate('IdVerification')
      }}
    />
  )
}
