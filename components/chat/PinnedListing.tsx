import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { StageBadge } from '@/components/pipeline/StageBadge'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatPesos } from '@/server/src/rules/money'

type PinnedListingProps = { conversation: Schema<'Conversation'> }

export function PinnedListing({ conversation }: PinnedListingProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { property, inquiry } = conversation
  if (!property) return null
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ListingDetail', { propertyId: property.id })}
      className="flex-row items-center gap-3 border-b border-border px-5 py-2.5 active:opacity-70">
      <Photo url={property.photoUrl} className="h-11 w-11 rounded-xl" />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={1}>
          {property.title}
        </AppText>
        <AppText variant="detail" color="muted" numberOfLines={1}>
          {formatPesos(property.pricePhp)}
          {t('perMonth')}
        </AppText>
      </View>
      {inquiry ? (
        <StageBadge stage={inquiry.stage} isWithdrawn={inquiry.isWithdrawn} />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Pressable>
  )
}
