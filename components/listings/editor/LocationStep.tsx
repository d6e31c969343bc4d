import { useMemo, useState, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'

import { clsx } from 'clsx'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FieldError } from '@/components/common/FieldError'
import { FieldFrame } from '@/components/common/FieldFrame'
import { TextField } from '@/components/common/TextField'
import { CityField } from '@/components/explore/CityField'
import { useDevice } from '@/lib/device/DeviceServices'
import type { ListingControl } from '@/lib/listings/form'
import { getPinMapBounds, hasPinMoved } from '@/lib/listings/pinMap'
import { MAX_ADDRESS_LENGTH } from '@/server/src/rules/properties'

import { CenteredPin } from './CenteredPin'
import { PinSheet } from './PinSheet'

type LocationStepProps = { control: ListingControl }

export function LocationStep({ control }: LocationStepProps): ReactElement {
  const { t } = useTranslation('listings')
  const { MapView } = useDevice()
  const { field: city, fieldState: cityState } = useController({ control, name: 'city' })
  const { field: pin, fieldState: pinState } = useController({ control, name: 'pin' })
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false)
  const bounds = useMemo(() => getPinMapBounds(pin.value, city.value), [pin.value, city.value])

  function openPinSheet(): void {
    Keyboard.dismiss()
    setIsPinSheetOpen(true)
  }

  return (
    <>
      <CityField
        label={t('editor.city')}
        value={city.value}
        onChange={city.onChange}
        errorCode={cityState.error?.message}
      />
      <TextField
        control={control}
        name="address"
        label={t('editor.address')}
        placeholder={t('editor.addressPlaceholder')}
        icon="home-outline"
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldFrame label={t('pin.label')}>
        {/* Above the map, whose lower edge is off screen on a small phone. */}
        <FieldError code={pinState.error?.message} />
        <View
          className={clsx(
            'h-56 overflow-hidden rounded-card border bg-surface',
            pinState.error ? 'border-danger' : 'border-border'
          )}>
          <MapView targetBounds={bounds} isInteractive={false} />
          {pin.value && <CenteredPin />}
          <View
            className={clsx(
              'absolute inset-0 p-3',
              pin.value ? 'items-end' : 'items-center justify-center bg-white/40'
            )}>
            <Button
              label={t(pin.value ? 'pin.move' : 'pin.set')}
              icon="location"
              size="small"
              onPress={openPinSheet}
            />
          </View>
        </View>
      </FieldFrame>
      {isPinSheetOpen && (
        <PinSheet
          initialBounds={bounds}
          onConfirm={(center) => hasPinMoved(pin.value, center) && pin.onChange(center)}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </>
  )
}
