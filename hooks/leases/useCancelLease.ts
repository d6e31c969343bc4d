import { useTranslation } from 'react-i18next'

import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { confirmAction } from '@/lib/feedback'

/** Returns a function that confirms, then declines (tenant) or cancels (workspace) the lease. */
export function useCancelLease(lease: Schema<'Lease'>): () => Promise<void> {
  const { t } = useTranslation('leases')
  const action = lease.party === 'tenant' ? 'decline' : 'cancel'
  const cancellation = useApiWrite('post', '/leases/{id}/cancellation', {
    successMessage: t(`${action}.done`)
  })

  return async () => {
    const isConfirmed = await confirmAction({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.action`),
      isDestructive: true
    })
    if (isConfirmed) await cancellation.run({ params: { id: lease.id } })
  }
}
