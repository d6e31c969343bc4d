import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'

import { colors } from '@/constants/theme'

const COLUMNS = [
  { offset: 24, photos: [require('@/assets/welcome/1.jpg'), require('@/assets/welcome/4.jpg')] },
  { offset: 46, photos: [require('@/assets/welcome/2.jpg'), require('@/assets/welcome/5.jpg')] },
  { offset: 24, photos: [require('@/assets/welcome/3.jpg'), require('@/assets/welcome/6.jpg')] }
]

export function PhotoCollage(): ReactElement {
  return (
    <View aria-hidden className="min-h-24 flex-1 overflow-hidden">
      <View
        className="absolute -left-14 -right-14 top-3 flex-row gap-3"
        style={{ transform: [{ rotate: '-8deg' }] }}>
        {COLUMNS.map(({ offset, photos }, columnIndex) => (
          <View key={columnIndex} className="flex-1 gap-3" style={{ paddingTop: offset }}>
            {photos.map((source, index) => (
              <Image
                key={index}
                source={source}
                alt=""
                accessibilityLabel=""
                style={{ aspectRatio: 0.9, borderRadius: 22 }}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[`${colors.primary}00`, colors.primary]}
        locations={[0.5, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}
