import type { ReactElement } from 'react'

import { Pressable } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { isSlotBookable } from '@/hooks/pipeline/useSlotPicker'
import type { Schema } from '@/lib/api/types'
import { formatTime } from '@/lib/dates'
import { playSelectionHaptic } from '@/lib/haptics'

type SlotOptionProps = {
  slot: Schema<'OfferedViewingSlot'>
  isSelected: boolean
  onPress: () => void
}

export function SlotOption({ slot, isSelected, onPress }: SlotOptionProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const isBookable = isSlotBookable(slot)
  const spotCount = slot.capacity - slot.booked
  const color = isBookable ? 'primary' : 'muted'
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={!isBookable}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className={clsx(
        'min-h-[58px] flex-row items-center gap-2 rounded-control active:opacity-70',
        isSelected ? 'border-2 border-primary px-[15px]' : 'border border-border px-4'
      )}>
      <Icon name="time-outline" color={color} />
      <AppText variant="bodyBold" color={color} className="grow">
        {formatTime(slot.startsAt)}
      </AppText>
      {isBookable ? (
        <Badge
          label={t('booking.spotsLeft', { count: spotCount })}
          tone={spotCount === 1 ? 'warning' : 'success'}
        />
      ) : slot.bookingId ? (
        <Badge label={t('booking.yours')} tone="info" icon="checkmark" />
      ) : (
        <Badge label={t('booking.full')} />
      )}
    </Pressable>
  )
}
