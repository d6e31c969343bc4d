import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { AppText } from './AppText'

type SectionProps = {
  title: string
  action?: { label: string; onPress: () => void }
  children?: ReactNode
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="subheading" className="shrink">
          {title}
        </AppText>
        {action && (
          <Pressable
            role="button"
            hitSlop={13}
            onPress={() => action.onPress()}
            className="active:opacity-70">
            <AppText variant="label">{action.label}</AppText>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  )
}
