import { useContext, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps
} from '@react-navigation/bottom-tabs'
import { clsx } from 'clsx'
import { BlurView } from 'expo-blur'
import { useTranslation } from 'react-i18next'

import { floatingShadow } from '@/constants/theme'
import { playSelectionHaptic } from '@/lib/haptics'
import type { TabName } from '@/lib/navigation/routes'

import { AppText } from './AppText'
import { CountBadge } from './CountBadge'
import { Icon } from './Icon'

const TAB_ICONS = {
  Explore: 'search',
  Roommates: 'people',
  Communities: 'school',
  Inbox: 'chatbubbles',
  MyRentals: 'key',
  Listings: 'business',
  Pipeline: 'albums',
  Tenants: 'people',
  Billing: 'wallet'
} as const

export function TabBar({
  state,
  descriptors,
  navigation,
  insets
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const reportHeight = useContext(BottomTabBarHeightCallbackContext)
  return (
    <View
      className="absolute inset-x-0 bottom-0 rounded-t-sheet"
      style={floatingShadow}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
      <View className="overflow-hidden rounded-t-sheet">
        <BlurView tint="light" intensity={60} style={StyleSheet.absoluteFill} />
        <View
          role="tablist"
          className="flex-row bg-white/95 px-1.5 pt-2.5"
          style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
          {state.routes.map((route, index) => {
            const name = route.name as TabName
            const isSelected = index === state.index
            const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0)
            const label = t(`tabs.${name}`)
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                aria-label={
                  badgeCount > 0 ? `${label}, ${t('unreadCount', { count: badgeCount })}` : label
                }
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => {
                  playSelectionHaptic()
                  // On the selected tab, this event scrolls the screen to its top.
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
                  navigation.navigate(name)
                }}
                className="shrink grow items-center gap-0.5 active:opacity-70">
                <View
                  className={clsx(
                    'h-8 w-12 items-center justify-center rounded-full',
                    isSelected ? 'bg-accentSoft' : 'bg-white/0'
                  )}>
                  <Icon
                    name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                    size={22}
                    color={isSelected ? 'primary' : 'muted'}
                  />
                  <CountBadge count={badgeCount} className="absolute -top-1 left-7" />
                </View>
                <AppText
                  variant="micro"
                  weight={isSelected ? 'bold' : 'medium'}
                  color={isSelected ? 'primary' : 'muted'}
                  numberOfLines={1}
                  // Five labels leave no space to grow. iOS enlarges one on a long press.
                  allowFontScaling={false}>
                  {label}
                </AppText>
              </Pressable>
            )
          })}
        </View>
      </View>
    </View>
  )
}
