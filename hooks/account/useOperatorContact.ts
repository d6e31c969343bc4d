import { useTranslation } from 'react-i18next'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useDevice } from '@/lib/device/DeviceServices'
import { showErrorToast } from '@/lib/feedback'

type OperatorContact = { email: string; composeEmail: (subject: string) => Promise<void> }

/** Returns undefined until the operator's address has loaded. */
export function useOperatorContact(): OperatorContact | undefined {
  const { t } = useTranslation('account')
  const { openUrl } = useDevice()
  const email = useApiQuery('/operator', {}).data?.email
  if (!email) return undefined
  return {
    email,
    composeEmail: (subject) =>
      openUrl(`mailto:${email}?subject=${encodeURIComponent(subject)}`).catch(() =>
        showErrorToast(t('help.noMailApp', { email }))
      )
  }
}
