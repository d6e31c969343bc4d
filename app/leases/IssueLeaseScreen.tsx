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

export function IssueLeaseScreen({ navigation, route }: ScreenProps<'IssueLease'>): ReactElement {
  const { t } = useTranslation('leases')
  const { inquiryId: id } = route.params
  const query = useLeaseDraft('/inquiries/{id}/lease-draft', id)
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('issue.title')} />
      <QueryView query={query} skeleton="form">
        {(draft) => (
          <LeaseEditor
            source="application"
            sourceId={id}
            draft={draft}
            send={(body) => callApi('post', '/inquiries/{id}/lease', { params: { id }, body })}
            onSent={(lease) => {
              showSuccessToast(t('issue.done'))
              navigation.replace('Lease', { leaseId: lease.id })
            }}
          />
        )}
      </QueryView>
    </Screen>
  )
}
