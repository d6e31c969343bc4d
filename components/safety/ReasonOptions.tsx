import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import { playSelectionHaptic } from '@/lib/haptics'
import { REPORT_REASONS, type ReportReason } from '@/server/src/rules/safety'

type ReasonOptionsProps = { value: ReportReason | null; onChange: (reason: ReportReason) => void }

export function ReasonOptions({ value, onChange }: ReasonOptionsProps): ReactElement {
  const { t } = useTranslation('safety')
  return (
    <View role="radiogroup">
      {REPORT_REASONS.map((reason) => (
        <Pressable
          key={reason}
          role="radio"
          aria-checked={reason === value}
          onPress={() => {
            playSelectionHaptic()
            onChange(reason)
          }}
          className="min-h-[52px] flex-row items-center gap-3 border-b border-border py-2 active:opacity-70">
          <AppText variant={reason === value ? 'bodyBold' : 'body'} className="flex-1">
            {t(`reasons.${reason}`)}
          </AppText>
          <Icon
            name={reason === value ? 'radio-button-on' : 'radio-button-off'}
            color={reason === value ? 'primary' : 'inputBorder'}
            size={24}
          />
        </Pressable>
      ))}
    </View>
  )
}
