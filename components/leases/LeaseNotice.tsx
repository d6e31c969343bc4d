import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatDate, formatDateTime } from '@/lib/dates'

type LeaseNoticeProps = { lease: Schema<'Lease'> }

/** Says what the lease is waiting for, or why it ended ahead of its term. */
export function LeaseNotice({ lease }: LeaseNoticeProps): ReactElement | null {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const { party, holdExpiresAt, endReason, originalEndDate, renewalLeaseId } = lease

  if (holdExpiresAt) {
    return (
      <Notice
        icon="time"
        title={t(`notices.unsigned.${party}`)}
        message={t('notices.heldUntil', { time: formatDateTime(holdExpiresAt) })}
      />
    )
  }
  if (endReason === 'declined') {
    return <Notice tone="neutral" message={t(`notices.declined.${party}`)} />
  }
  if (endReason === 'cancelled' || endReason === 'expired') {
    return <Notice tone="neutral" message={t(`notices.${endReason}`)} />
  }
  if (originalEndDate) {
    const message = t('notices.shortened', { date: formatDate(originalEndDate) })
    return <Notice tone="neutral" message={message} />
  }
  if (!renewalLeaseId) return null
  return (
    <Notice
      tone={lease.isRenewed ? 'success' : 'info'}
      icon="refresh"
      message={t(lease.isRenewed ? 'notices.renewed' : 'notices.renewalOffered')}
      action={{
        label: t('notices.openRenewal'),
        onPress: () => navigation.navigate('Lease', { leaseId: renewalLeaseId })
      }}
    />
  )
}
