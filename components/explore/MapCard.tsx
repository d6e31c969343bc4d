import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Photo } from '@/components/common/Photo'
import { floatingShadow } from '@/constants/theme'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatVacancy } from '@/lib/explore/availability'

import { MonthlyPrice } from './MonthlyPrice'
import { SaveButton } from './SaveButton'

type MapCardProps = { card: Schema<'ListingCard'>; width: number }

export function MapCard({ card, width }: MapCardProps): ReactElement {
  const { t } = useTranslation('explore')
  const navigation = useAppNavigation()
  return (
    <View style={{ width }}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ListingDetail', { propertyId: card.id })}
        style={floatingShadow}
        className="grow flex-row items-center gap-3 rounded-card bg-white p-2.5 active:opacity-90">
        <Photo url={card.photoUrl} className="aspect-square w-[30%] rounded-[14px]" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-1">
            {card.verified && (
              <Badge label={t('verified')} tone="success" icon="shield-checkmark" />
            )}
            <View className="shrink">
              <Badge label={t(`types.${card.type}`)} />
            </View>
          </View>
          <AppText variant="bodyBold" numberOfLines={1}>
            {card.title}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {formatVacancy(card)}
          </AppText>
          <View className="pr-7">
            <MonthlyPrice pricePhp={card.pricePhp} />
          </View>
        </View>
      </Pressable>
      <SaveButton listing={card} variant="plain" className="absolute bottom-0.5 right-0.5" />
    </View>
  )
}
