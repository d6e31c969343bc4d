import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'

/** Covers a map, with the tip of the pin on its centre. */
export function CenteredPin(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View className="h-1/2 items-center justify-end">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-primary">
          <Icon name="home" size={18} color="accent" />
        </View>
        <View className="h-3.5 w-[3px] bg-primary" />
      </View>
      <View className="-mt-1 h-2 w-2 self-center rounded-full bg-primary" />
    </View>
  )
}
