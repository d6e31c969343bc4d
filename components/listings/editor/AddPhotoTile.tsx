import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'

type AddPhotoTileProps = {
  icon: IconName
  label: string
  isLarge: boolean
  isBusy: boolean
  onPress: () => void
}

export function AddPhotoTile({
  icon,
  label,
  isLarge,
  isBusy,
  onPress
}: AddPhotoTileProps): ReactElement {
  return (
    <View className={clsx('aspect-square p-1', isLarge ? 'w-1/2' : 'w-[33.33%]')}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => onPress()}
        className="flex-1 items-center justify-center gap-1 rounded-control border border-dashed border-inputBorder active:opacity-70">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={icon} size={isLarge ? 32 : 24} />
        )}
        <AppText variant="label">{label}</AppText>
      </Pressable>
    </View>
  )
}
