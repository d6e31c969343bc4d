import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { useProgressText } from '@/hooks/pipeline/useProgressText'
import type { Schema } from '@/lib/api/types'
import { formatPersonName } from '@/lib/text'

import { IdStatusBadge } from './IdStatusBadge'

type InquiryCardContentProps = { card: Schema<'InquiryCard'> }

/** Leaves its two right-hand corners free for the buttons that BoardCard lays over it. */
export function InquiryCardContent({ card }: InquiryCardContentProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const progressText = useProgressText(card)
  const { renter, assignee, months, occupants } = card
  return (
    <View className="gap-2.5 rounded-card bg-white p-3.5">
      <View className="flex-row items-center gap-2.5 pr-6">
        <Avatar name={renter.name} url={renter.avatarUrl} size={40} />
        <View className="flex-1">
          <AppText variant="bodyBold" numberOfLines={1}>
            {formatPersonName(renter.name)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {card.propertyTitle}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <IdStatusBadge idStatus={card.idStatus} />
        {card.isWithdrawn && <Badge label={t('withdrawn')} />}
        {months && !card.isWithdrawn ? <Badge label={t('monthCount', { count: months })} /> : null}
        {occupants && occupants > 1 ? (
          <Badge label={t('occupantCount', { count: occupants })} />
        ) : null}
      </View>
      <View className="min-h-6 flex-row items-center justify-between">
        <AppText variant="caption" color="muted" className="max-w-[70%]">
          {progressText}
        </AppText>
        {assignee && (
          <View role="img" aria-label={t('assignee.assignedTo', { name: assignee.name })}>
            <Avatar name={assignee.name} url={assignee.avatarUrl} size={26} />
          </View>
        )}
      </View>
    </View>
  )
}
