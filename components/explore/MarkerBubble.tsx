import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'

import { AppText } from '@/components/common/AppText'
import { colors } from '@/constants/theme'
import type { MarkerGroup } from '@/lib/explore/clusters'
import { formatCompactPesos } from '@/lib/explore/compactPesos'

// Google Maps clips a marker to its view, so the shadow must fit within the padding.
const SHADOW = { boxShadow: `0 1px 4px ${colors.primary}40` }

type MarkerBubbleProps = { group: MarkerGroup; isSelected: boolean }

/** A price, or the size of a cluster. The padding makes a 44 pt target, which hit slop cannot. */
export function MarkerBubble({ group: { markers }, isSelected }: MarkerBubbleProps): ReactElement {
  const isCluster = markers.length > 1
  const fillClass = isCluster ? 'border-accent bg-accent' : 'border-border bg-white'
  return (
    <View className={clsx('rounded-full p-1.5', isCluster && 'bg-accent/30')}>
      <View
        style={SHADOW}
        className={clsx(
          'items-center justify-center rounded-full border',
          isCluster ? 'h-10 w-10' : 'h-8 px-3',
          isSelected ? 'border-primary bg-primary' : fillClass
        )}>
        <AppText
          variant="label"
          weight="extrabold"
          color={isSelected ? 'white' : 'primary'}
          allowFontScaling={false}>
          {isCluster ? markers.length : formatCompactPesos(markers[0].pricePhp)}
        </AppText>
      </View>
    </View>
  )
}
