import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { useSaveListing, type SavedState } from '@/hooks/explore/useSaveListing'

type SaveButtonProps = {
  listing: SavedState
  variant?: 'floating' | 'surface' | 'plain'
  className?: string
}

export function SaveButton({
  listing,
  variant = 'floating',
  className
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation('explore')
  const toggleSaved = useSaveListing()
  return (
    <IconButton
      variant={variant}
      icon={listing.isSaved ? 'heart' : 'heart-outline'}
      color={listing.isSaved ? 'danger' : 'primary'}
      label={t(listing.isSaved ? 'saved.remove' : 'saved.save')}
      onPress={() => toggleSaved(listing)}
      className={className}
    />
  )
}
