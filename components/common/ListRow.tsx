import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { IconTile } from './IconTile'

export type ListRowProps = {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  /** Replaces the icon tile, for an avatar or a photo. */
  leading?: ReactNode
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="muted" />
  const content = (
    <View className="min-h-[60px] flex-row items-center gap-3 py-2">
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      {/* A wide `trailing` wraps below the text, where it would otherwise break the text's words. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-24">
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="muted" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ?? chevron}
      </View>
    </View>
  )
  if (!onPress) return content
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      {content}
    </Pressable>
  )
}
