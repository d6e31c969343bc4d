import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import type { PaymentMethod } from '@/server/src/rules/billing'

type PayStepsProps = { method: PaymentMethod }

export function PaySteps({ method }: PayStepsProps): ReactElement {
  const { t } = useTranslation('billing')
  const steps = [
    t(`pay.steps.${method}.first`),
    t(`pay.steps.${method}.second`),
    t('pay.steps.last')
  ]
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary">
            <AppText variant="caption" weight="extrabold" color="white">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="detail" className="flex-1">
            {step}
          </AppText>
        </View>
      ))}
    </View>
  )
}
