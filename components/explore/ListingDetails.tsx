import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import type { Schema } from '@/lib/api/types'
import { formatVacancy, isVacantNow } from '@/lib/explore/availability'
import { formatPersonName, joinDetails } from '@/lib/text'
import { formatAddress } from '@/server/src/rules/addresses'

import { AmenityTiles } from './AmenityTiles'
import { LocationSection } from './LocationSection'
import { MoveInCostCard } from './MoveInCostCard'

type ListingDetailsProps = { property: Schema<'Property'> }

/** Everything about a listing except its photos and actions. It adds no gutter. */
export function ListingDetails({ property }: ListingDetailsProps): ReactElement {
  const { t } = useTranslation(['explore', 'common', 'listings'])
  const { owner, lat, lng, pricePhp, depositPhp } = property
  const address = property.city ? formatAddress(property.address, property.city) : property.address

  return (
    <View className="gap-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-1.5 pb-1.5">
          {property.verified && (
            <Badge label={t('verified')} tone="success" icon="shield-checkmark" />
          )}
          <Badge label={t(`genderPolicies.${property.genderPolicy}`)} />
          <Badge
            label={formatVacancy(property)}
            tone={isVacantNow(property) ? 'success' : 'warning'}
          />
        </View>
        <AppText role="heading" variant="heading">
          {property.title || t('listings:untitled')}
        </AppText>
        <View className="flex-row gap-1.5">
          <Icon name="location-outline" size={17} color="muted" />
          <AppText variant="detail" color="muted" selectable className="flex-1">
            {joinDetails([t(`types.${property.type}`), address])}
          </AppText>
        </View>
      </View>
      {property.amenities.length > 0 && <AmenityTiles amenities={property.amenities} />}
      <MoveInCostCard pricePhp={pricePhp} depositPhp={depositPhp} />
      <ListRow
        leading={<Avatar name={owner.name} url={owner.avatarUrl} />}
        title={formatPersonName(owner.name)}
        subtitle={t('detail.ownerSince', { year: owner.joinedYear })}
        trailing={
          owner.isIdVerified && (
            <Badge label={t('common:idVerified')} tone="success" icon="checkmark-circle" />
          )
        }
      />
      {property.description !== '' && (
        <Section title={t('detail.about')}>
          <AppText color="muted">{property.description}</AppText>
        </Section>
      )}
      {property.rules !== '' && (
        <Section title={t('detail.rules')}>
          <AppText color="muted">{property.rules}</AppText>
        </Section>
      )}
      {lat !== null && lng !== null && <LocationSection lat={lat} lng={lng} address={address} />}
    </View>
  )
}
