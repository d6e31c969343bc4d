import { useMemo } from 'react'

import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { formatDateTime } from '@/lib/dates'
import type { ScheduledNotification } from '@/lib/device/DeviceServices'
import { getViewingReminderKey, getViewingReminderTime } from '@/server/src/rules/viewings'

// With the 40 bill reminders, this fills the 50 triggers that Android allows. A reminder beyond
// that would count as scheduled, and its push would be dropped as a duplicate.
const MAX_REMINDER_COUNT = 10

/** Returns the local trigger of each upcoming viewing, which fires even while the app is closed. */
export function useViewingReminders(): ScheduledNotification[] {
  const { t } = useTranslation('pipeline')
  const isEnabled = useCurrentUser().roles.includes('renter')
  const { data } = useApiQuery(
    '/me/viewing-bookings',
    { query: { limit: MAX_REMINDER_COUNT } },
    { isEnabled }
  )
  return useMemo(
    () =>
      (data?.items ?? []).map(({ id, inquiryId, propertyTitle, startsAt }) => ({
        id: getViewingReminderKey(id),
        title: t('booking.reminder'),
        body: `${propertyTitle}, ${formatDateTime(startsAt)}`,
        path: `/applications/${inquiryId}`,
        triggerAt: getViewingReminderTime(new Date(startsAt))
      })),
    [data, t]
  )
}
