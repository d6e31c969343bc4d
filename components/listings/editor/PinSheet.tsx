import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FieldError } from '@/components/common/FieldError'
import { IconButton } from '@/components/common/IconButton'
import { Sheet } from '@/components/common/Sheet'
import { useDevice } from '@/lib/device/DeviceServices'
import type { Bounds, Coordinate } from '@/lib/device/mapView'
import { showErrorToast } from '@/lib/feedback'
import { getPinMapBounds } from '@/lib/listings/pinMap'
import { getPosition } from '@/lib/position'
import { PIN_BOUNDS } from '@/server/src/rules/properties'
import { containsPoint, getCenter } from '@/utils/geo'

import { CenteredPin } from './CenteredPin'

type PinSheetProps = {
  initialBounds: Bounds
  onConfirm: (pin: Coordinate) => void
  onClose: () => void
}

/** The pin stays in the centre while the user drags the map, or taps a spot to centre it. */
export function PinSheet({ initialBounds, onConfirm, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation('listings')
  const { MapView } = useDevice()
  const [targetBounds, setTargetBounds] = useState(initialBounds)
  const [center, setCenter] = useState(getCenter(initialBounds))
  const [isLocating, setIsLocating] = useState(false)
  const isInPhilippines = containsPoint(PIN_BOUNDS, center)

  function moveTo(coordinate: Coordinate): void {
    setCenter(coordinate)
    setTargetBounds(getPinMapBounds(coordinate))
  }

  async function moveToPhone(): Promise<void> {
    setIsLocating(true)
    const position = await getPosition()
    setIsLocating(false)
    if (typeof position === 'string') showErrorToast(t('pin.locationUnavailable'))
    else moveTo(position)
  }

  const footer = (
    <>
      <FieldError code={isInPhilippines ? undefined : 'pin_outside_philippines'} />
      <Button
        label={t('pin.confirm')}
        isDisabled={!isInPhilippines}
        onPress={() => {
          onConfirm(center)
          onClose()
        }}
      />
    </>
  )

  return (
    <Sheet
      title={t('pin.label')}
      subtitle={t('pin.instructions')}
      footer={footer}
      isFullHeight
      onClose={onClose}>
      <View className="mt-1 flex-1 overflow-hidden bg-surface">
        <MapView
          targetBounds={targetBounds}
          onBoundsChange={(bounds) => setCenter(getCenter(bounds))}
          onPress={moveTo}
        />
        <CenteredPin />
        <IconButton
          icon="navigate"
          label={t('pin.useLocation')}
          variant="floating"
          className="absolute bottom-5 right-5"
          isDisabled={isLocating}
          onPress={moveToPhone}
        />
      </View>
    </Sheet>
  )
}
