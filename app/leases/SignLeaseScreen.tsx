import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenFooter } from '@/components/common/ScreenFooter'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { PdfPanel } from '@/components/leases/PdfPanel'
import { SignatureSheet } from '@/components/leases/SignatureSheet'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import { getApiUrl } from '@/lib/api/client'
import type { ScreenProps } from '@/lib/navigation/routes'

export function SignLeaseScreen({ navigation, route }: ScreenProps<'SignLease'>): ReactElement {
  const { t } = useTranslation('leases')
  const request = { params: { id: route.params.leaseId } }
  const query = useApiQuery('/leases/{id}', request)
  const [isPdfLoaded, setIsPdfLoaded] = useState(false)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const requestNotificationPermission = useRequestNotificationPermission()

  function finishSigning(): void {
    navigation.goBack()
    void requestNotificationPermission()
  }

  return (
    <Screen>
      <ScreenHeader title={t('signing.title')} />
      <QueryView query={query}>
        {(lease) => (
          <>
            <PdfPanel
              url={getApiUrl('/leases/{id}/pdf', request)}
              onLoad={() => setIsPdfLoaded(true)}
            />
            <ScreenFooter>
              <Button
                icon="create-outline"
                label={t('signing.continue')}
                isDisabled={!isPdfLoaded}
                onPress={() => setIsSheetOpen(true)}
              />
            </ScreenFooter>
            {isSheetOpen && (
              <SignatureSheet
                lease={lease}
                onSigned={finishSigning}
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
