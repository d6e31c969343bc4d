import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'

import { RejectionSheet } from './RejectionSheet'

type DecisionButtonsProps = {
  commonReasons: string[]
  isPending: boolean
  onDecide: (decision: { approved: boolean; reason?: string }) => void
}

/** A moderator's two choices. Rejecting asks for a reason first. */
export function DecisionButtons({
  commonReasons,
  isPending,
  onDecide
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('verification')
  const [isRejecting, setIsRejecting] = useState(false)
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('decision.reject')}
        variant="dangerSoft"
        className="min-w-[40%] grow"
        isDisabled={isPending}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label={t('decision.approve')}
        icon="checkmark"
        className="min-w-[40%] grow"
        isBusy={isPending}
        onPress={() => onDecide({ approved: true })}
      />
      {isRejecting && (
        <RejectionSheet
          commonReasons={commonReasons}
          isPending={isPending}
          onReject={(reason) => onDecide({ approved: false, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </View>
  )
}
