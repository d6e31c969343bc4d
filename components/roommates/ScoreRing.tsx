import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Svg, { Circle } from 'react-native-svg'

import { AppText } from '@/components/common/AppText'
import { colors } from '@/constants/theme'
import { MAX_MATCH_SCORE } from '@/server/src/rules/roommates'

const SIZE = 56
const STROKE_WIDTH = 5
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const STRONG_SCORE = 70
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' }

type ScoreRingProps = { score: number }

export function ScoreRing({ score }: ScoreRingProps): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <View
      accessible
      role="img"
      aria-label={t('scoreLabel', { score })}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <Circle
            {...CIRCLE}
            stroke={score >= STRONG_SCORE ? colors.success : colors.accent}
            strokeDasharray={[(CIRCUMFERENCE * score) / MAX_MATCH_SCORE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText weight="extrabold" maxFontSizeMultiplier={1.2}>
        {score}
      </AppText>
    </View>
  )
}
