import type { ReactElement } from 'react'

import { Trans, useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { getApiUrl } from '@/lib/api/client'
import { useDevice } from '@/lib/device/DeviceServices'

export function LegalConsent(): ReactElement {
  const { t } = useTranslation('auth')
  const { openUrl } = useDevice()

  function createLink(path: '/terms' | '/privacy'): ReactElement {
    return (
      <AppText
        role="link"
        variant="label"
        className="underline"
        onPress={() => void openUrl(getApiUrl(path, {}))}
      />
    )
  }

  return (
    <AppText variant="detail" color="muted" className="text-center">
      <Trans
        t={t}
        i18nKey="signUp.consent"
        components={{ terms: createLink('/terms'), privacy: createLink('/privacy') }}
      />
    </AppText>
  )
}
