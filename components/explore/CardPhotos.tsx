import { useState, type ReactElement } from 'react'

import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

import { PhotoPager } from './PhotoPager'

type CardPhotosProps = { card: Schema<'ListingCard'>; onPress: () => void }

/** A card carries only its cover, so the other URLs load with the listing on the first swipe. */
export function CardPhotos({ card, onPress }: CardPhotosProps): ReactElement {
  const [hasSwiped, setHasSwiped] = useState(false)
  const { data: property } = useApiQuery(
    '/properties/{id}',
    { params: { id: card.id } },
    { isEnabled: hasSwiped }
  )
  const laterUrls = Array.from(
    { length: card.photoCount - 1 },
    (_, index) => property?.thumbnails[index + 1] ?? null
  )
  return (
    <PhotoPager
      urls={[card.photoUrl, ...laterUrls]}
      className="aspect-[3/2] w-full rounded-photo"
      isDecorative
      onScrollStart={() => setHasSwiped(true)}
      onPressPhoto={onPress}
    />
  )
}
