import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatDateTime, formatTime } from '@/lib/dates'
import { formatPersonName } from '@/lib/text'

type StaffSlotCardProps = {
  slot: Schema<'StaffViewingSlot'>
  hasPropertyTitle: boolean
  /** Omitted when the user cannot cancel this slot. */
  onCancel?: () => void
}

export function StaffSlotCard({
  slot,
  hasPropertyTitle,
  onCancel
}: StaffSlotCardProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  const { startsAt, booked, capacity, attendees } = slot
  const hiddenCount = booked - attendees.length

  return (
    <Card className="py-2.5">
      <View className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            <AppText variant="subheading">{formatTime(startsAt)}</AppText>
            <Badge
              label={t('slots.bookedCount', { booked, capacity })}
              tone={booked > 0 ? 'info' : 'neutral'}
            />
          </View>
          {hasPropertyTitle && (
            <AppText variant="detail" color="muted" numberOfLines={2}>
              {slot.propertyTitle}
            </AppText>
          )}
        </View>
        {onCancel && (
          <IconButton
            icon="trash-outline"
            label={t('slots.cancelAt', { time: formatDateTime(startsAt) })}
            variant="plain"
            color="muted"
            className="-mr-2"
            onPress={onCancel}
          />
        )}
      </View>
      {booked > 0 && (
        <View className="-mb-2 mt-2.5 border-t border-border">
          {attendees.map(({ inquiryId, renter }) => (
            <ListRow
              key={inquiryId}
              leading={<Avatar name={renter.name} url={renter.avatarUrl} size={36} />}
              title={formatPersonName(renter.name)}
              onPress={() => navigation.navigate('Inquiry', { inquiryId })}
            />
          ))}
          {hiddenCount > 0 && (
            <AppText variant="detail" color="muted" className="py-2">
              {t('slots.otherCount', { count: hiddenCount })}
            </AppText>
          )}
        </View>
      )}
    </Card>
  )
}
