import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { playSelectionHaptic } from '@/lib/haptics'

import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { ListRow } from './ListRow'

type NumberStepperProps = {
  label: string
  hint?: string
  value: number
  minimum: number
  maximum: number
  onChange: (value: number) => void
}

export function NumberStepper({
  label,
  hint,
  value,
  minimum,
  maximum,
  onChange
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation()

  function changeBy(difference: number): void {
    playSelectionHaptic()
    onChange(value + difference)
  }

  const controls = (
    <View className="flex-row items-center">
      <IconButton
        icon="remove"
        label={t('actions.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => changeBy(-1)}
      />
      <AppText variant="subheading" aria-live="polite" className="min-w-10 text-center">
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('actions.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => changeBy(1)}
      />
    </View>
  )
  return <ListRow title={label} subtitle={hint} trailing={controls} />
}
