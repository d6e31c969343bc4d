import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { Photo } from '@/components/common/Photo'
import { MonthlyPrice } from '@/components/explore/MonthlyPrice'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

type SharedListingProps = { property: Schema<'PropertySummary'> }

export function SharedListing({ property }: SharedListingProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ListingDetail', { propertyId: property.id })}
      className="overflow-hidden rounded-card border border-border active:opacity-70">
      <Photo url={property.photoUrl} className="aspect-[7/3] w-full" />
      <View className="flex-row flex-wrap items-center gap-x-3 px-3.5 py-3">
        <AppText variant="bodyBold" numberOfLines={2} className="shrink grow basis-36">
          {property.title}
        </AppText>
        <MonthlyPrice pricePhp={property.pricePhp} />
      </View>
    </Pressable>
  )
}
