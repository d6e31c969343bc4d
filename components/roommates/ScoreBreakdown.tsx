import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import type { Schema } from '@/lib/api/types'
import { describeFactor } from '@/lib/roommates/wording'
import { DEDUCTION_FACTORS } from '@/server/src/rules/roommates'

import { ScoreRing } from './ScoreRing'

type ScoreBreakdownProps = { match: Schema<'RoommateMatch'> }

export function ScoreBreakdown({ match }: ScoreBreakdownProps): ReactElement {
  const { t } = useTranslation('roommates')
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3 border-b border-border pb-3">
        <View className="flex-1">
          <AppText role="heading" variant="subheading">
            {t('profile.scoreTitle')}
          </AppText>
          <AppText variant="detail" color="muted">
            {t('profile.scoreHint')}
          </AppText>
        </View>
        <ScoreRing score={match.score} />
      </View>
      {DEDUCTION_FACTORS.map((factor) => {
        const deduction = match.deductions.find((candidate) => candidate.factor === factor)
        return (
          <View key={factor} className="flex-row items-center gap-2.5">
            <Icon
              name={deduction ? 'remove-circle' : 'checkmark-circle'}
              color={deduction ? 'warning' : 'success'}
            />
            <AppText className="flex-1">{describeFactor(factor, deduction?.direction)}</AppText>
            {deduction && (
              <AppText variant="bodyBold" color="warning">
                −{deduction.points}
              </AppText>
            )}
          </View>
        )
      })}
    </Card>
  )
}
