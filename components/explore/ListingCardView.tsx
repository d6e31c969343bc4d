import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatVacancy, isVacantNow } from '@/lib/explore/availability'
import { joinDetails } from '@/lib/text'
import { formatPesos } from '@/server/src/rules/money'

import { CardPhotos } from './CardPhotos'
import { MonthlyPrice } from './MonthlyPrice'
import { SaveButton } from './SaveButton'

type ListingCardViewProps = { card: Schema<'ListingCard'> }

export const ListingCardView = memo(function ListingCardView({
  card
}: ListingCardViewProps): ReactElement {
  const { t } = useTranslation('explore')
  const navigation = useAppNavigation()
  const facts = joinDetails([
    t(`types.${card.type}`),
    card.locality,
    card.genderPolicy !== 'any' && t(`genderPolicies.${card.genderPolicy}`)
  ])

  function openDetail(): void {
    navigation.navigate('ListingDetail', { propertyId: card.id })
  }

  return (
    <View>
      {/* The key resets the pager when the list recycles this row. */}
      <CardPhotos key={card.id} card={card} onPress={openDetail} />
      <View pointerEvents="none" className="absolute left-3 right-16 top-4 flex-row gap-1.5">
        {card.verified && (
          <Badge label={t('verified')} tone="success" icon="shield-checkmark" isOnPhoto />
        )}
        {card.promoted && <Badge label={t('promoted')} tone="warning" />}
      </View>
      <Pressable role="button" onPress={openDetail} className="gap-0.5 pt-2.5 active:opacity-70">
        <View className="flex-row flex-wrap items-start gap-x-3">
          <AppText variant="subheading" numberOfLines={2} className="grow basis-1/2">
            {card.title}
          </AppText>
          <MonthlyPrice pricePhp={card.pricePhp} />
        </View>
        <AppText variant="detail" color="muted" numberOfLines={2}>
          {facts}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3">
          <AppText variant="label" color={isVacantNow(card) ? 'success' : 'warning'}>
            {formatVacancy(card)}
          </AppText>
          <AppText variant="label">
            {t('toMoveIn', { amount: formatPesos(card.moveInTotalPhp) })}
          </AppText>
        </View>
      </Pressable>
      <SaveButton listing={card} className="absolute right-2.5 top-2.5" />
    </View>
  )
})
