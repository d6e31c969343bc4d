import { useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { QueryList } from '@/components/common/QueryList'
import { Sheet } from '@/components/common/Sheet'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

type ListingAttachmentFieldProps = {
  value: Schema<'PropertySummary'> | null
  onChange: (property: Schema<'PropertySummary'> | null) => void
}

export function ListingAttachmentField({
  value,
  onChange
}: ListingAttachmentFieldProps): ReactElement {
  const { t } = useTranslation('communities')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const properties = useApiList('/me/attachable-properties', {}, { isEnabled: isPickerOpen })

  function openPicker(): void {
    Keyboard.dismiss()
    setIsPickerOpen(true)
  }

  function attachProperty(property: Schema<'PropertySummary'>): void {
    onChange(property)
    setIsPickerOpen(false)
  }

  if (value) {
    return (
      <PropertySummaryRow
        property={value}
        trailing={
          <IconButton icon="close" label={t('compose.detach')} onPress={() => onChange(null)} />
        }
      />
    )
  }
  return (
    <>
      <Button
        label={t('compose.attach')}
        icon="home-outline"
        variant="secondary"
        onPress={openPicker}
      />
      {isPickerOpen && (
        <Sheet title={t('compose.attach')} isFullHeight onClose={() => setIsPickerOpen(false)}>
          <QueryList
            query={properties}
            getKey={({ id }) => id}
            renderItem={(property) => (
              <PropertySummaryRow property={property} onPress={() => attachProperty(property)} />
            )}
            empty={{
              icon: 'heart-outline',
              title: t('compose.noListingsTitle'),
              message: t('compose.noListingsMessage')
            }}
          />
        </Sheet>
      )}
    </>
  )
}
