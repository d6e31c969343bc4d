import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { clsx } from 'clsx'
import { LinearGradient } from 'expo-linear-gradient'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/common/AppText'
import { IconButton } from '@/components/common/IconButton'
import { colors } from '@/constants/theme'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useIsScreenFocused } from '@/hooks/common/useIsScreenFocused'
import { useShareListing } from '@/hooks/explore/useShareListing'
import type { Schema } from '@/lib/api/types'

import { SaveButton } from './SaveButton'

const SCRIM_COLORS = [`${colors.black}66`, `${colors.black}00`] as const

type ListingToolbarProps = { property: Schema<'Property'>; isOverPhoto: boolean }

/** Floats over the photos, and turns into a title bar once they have scrolled away. */
export function ListingToolbar({ property, isOverPhoto }: ListingToolbarProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { top } = useSafeAreaInsets()
  const isFocused = useIsScreenFocused()
  const shareListing = useShareListing(property)
  const buttonVariant = isOverPhoto ? 'floating' : 'surface'

  return (
    <View
      pointerEvents="box-none"
      style={{ paddingTop: top + 8 }}
      className={clsx(
        'absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-5 pb-2',
        !isOverPhoto && 'border-b border-border bg-white'
      )}>
      {isOverPhoto && isFocused && <StatusBar style="light" />}
      {isOverPhoto && (
        <LinearGradient
          pointerEvents="none"
          colors={SCRIM_COLORS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        variant={buttonVariant}
        icon="chevron-back"
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      <AppText variant="bodyBold" numberOfLines={1} className="flex-1">
        {isOverPhoto ? '' : property.title}
      </AppText>
      {property.status === 'published' && (
        <>
          <IconButton
            variant={buttonVariant}
            icon="share-outline"
            label={t('actions.share')}
            onPress={shareListing}
          />
          <SaveButton listing={property} variant={buttonVariant} />
        </>
      )}
    </View>
  )
}
