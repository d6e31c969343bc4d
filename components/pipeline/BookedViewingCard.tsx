import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { useApiWrite } from '@/hooks/common/useWrite'
import { formatDateTime } from '@/lib/dates'
import { confirmAction } from '@/lib/feedback'

type BookedViewingCardProps = {
  bookingId: string
  startsAt: string
  address: string
  onReschedule: () => void
}

export function BookedViewingCard({
  bookingId,
  startsAt,
  address,
  onReschedule
}: BookedViewingCardProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const time = formatDateTime(startsAt)
  const cancel = useApiWrite('delete', '/viewing-bookings/{id}', {
    successMessage: t('viewing.cancelled')
  })

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('viewing.cancelTitle'),
      message: t('viewing.cancelMessage', { time }),
      confirmLabel: t('viewing.confirmCancel'),
      isDestructive: true
    })
    if (isConfirmed) await cancel.run({ params: { id: bookingId } })
  }

  return (
    <Card variant="dark" className="gap-1">
      <AppText variant="detail" color="onPrimaryMuted">
        {t('viewing.title')}
      </AppText>
      <AppText variant="heading" color="white">
        {time}
      </AppText>
      <AppText selectable variant="detail" color="onPrimaryMuted">
        {address}
      </AppText>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          label={t('viewing.reschedule')}
          variant="accent"
          size="small"
          className="grow"
          onPress={onReschedule}
        />
        <Button
          label={t('viewing.cancel')}
          variant="onDark"
          size="small"
          className="grow"
          isBusy={cancel.isPending}
          onPress={confirmCancellation}
        />
      </View>
    </Card>
  )
}
