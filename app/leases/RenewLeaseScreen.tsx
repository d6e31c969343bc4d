import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { LeaseEditor } from '@/components/leases/LeaseEditor'
import { useLeaseDraft } from '@/hooks/leases/useLeaseDraft'
import { callApi } from '@/lib/api/client'
import { showSuccessToast } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'

export function RenewLeaseScreen({ navigation, route }: ScreenProps<'RenewLease'>): ReactElement {
  const { t } = useTranslation('leases')
  const { leaseId: id } = route.params
  const query = useLeaseDraft('/leases/{id}/renewal-draft', id)
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('renewal.title')} />
      <QueryView query={query} skeleton="form">
        {(draft) => (
          <LeaseEditor
            source="renewal"
            sourceId={id}
            draft={draft}
            send={(body) => callApi('post', '/leases/{id}/renewal', { params: { id }, body })}
            onSent={(renewal) => {
              showSuccessToast(t('renewal.done'))
              navigation.replace('Lease', { leaseId: renewal.id })
            }}
          />
        )}
      </QueryView>
    </Screen>
  )
}
