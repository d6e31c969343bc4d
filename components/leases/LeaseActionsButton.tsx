import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useCancelLease } from '@/hooks/leases/useCancelLease'
import type { Schema } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { showActionMenu } from '@/lib/feedback'
import { getLeasePhase } from '@/utils/leases'

import { EndLeaseSheet } from './EndLeaseSheet'
import { UnitLabelSheet } from './UnitLabelSheet'

type LeaseActionsButtonProps = { lease: Schema<'Lease'> }

/** What an admin can do with the lease in its current phase. */
export function LeaseActionsButton({ lease }: LeaseActionsButtonProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const cancelLease = useCancelLease(lease)
  const [openSheet, setOpenSheet] = useState<'unitLabel' | 'earlyEnd'>()
  const phase = getLeasePhase(lease, getToday())
  const isActive = lease.status === 'active'
  const canRenew = (isActive || phase === 'completed') && !lease.renewalLeaseId
  const canEndEarly = isActive && lease.startDate < lease.endDate
  const canCancel = phase === 'unsigned' || phase === 'upcoming'
  const closeSheet = (): void => setOpenSheet(undefined)

  function openMenu(): void {
    showActionMenu(t('lease.manage'), [
      {
        label: t('unitLabel.action'),
        icon: 'pricetag-outline',
        onPress: () => setOpenSheet('unitLabel')
      },
      canRenew && {
        label: t('renewal.title'),
        icon: 'refresh',
        onPress: () => navigation.navigate('RenewLease', { leaseId: lease.id })
      },
      canEndEarly && {
        label: t('earlyEnd.title'),
        icon: 'exit-outline',
        isDestructive: true,
        onPress: () => setOpenSheet('earlyEnd')
      },
      canCancel && {
        label: t('cancel.action'),
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => void cancelLease()
      }
    ])
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('lease.manage')} onPress={openMenu} />
      {openSheet === 'unitLabel' && <UnitLabelSheet lease={lease} onClose={closeSheet} />}
      {openSheet === 'earlyEnd' && <EndLeaseSheet lease={lease} onClose={closeSheet} />}
    </>
  )
}
