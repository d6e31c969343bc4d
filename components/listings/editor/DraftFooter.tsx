import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useHardwareBack } from '@/hooks/common/useHardwareBack'
import type { ListingEditorState } from '@/hooks/listings/useListingEditor'
import { EDITOR_STEPS } from '@/lib/listings/steps'

const [, ...FOLLOWING_STEPS] = EDITOR_STEPS

type DraftFooterProps = { editor: ListingEditorState }

export function DraftFooter({ editor }: DraftFooterProps): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const { step, showStep, advanceTo, submit, pendingIntent } = editor
  const stepIndex = EDITOR_STEPS.indexOf(step)
  const previousStep = EDITOR_STEPS[stepIndex - 1]
  const nextStep = FOLLOWING_STEPS[stepIndex]
  useHardwareBack(() => previousStep && showStep(previousStep), previousStep !== undefined)

  return (
    <>
      <View className="flex-row gap-2">
        {previousStep && (
          <Button
            label={t('common:actions.back')}
            variant="secondary"
            className="min-w-[30%]"
            onPress={() => showStep(previousStep)}
          />
        )}
        {nextStep ? (
          <Button
            label={t(`editor.steps.${nextStep}.next`)}
            className="flex-1"
            onPress={() => advanceTo(nextStep)}
          />
        ) : (
          <Button
            label={t('actions.publish')}
            className="flex-1"
            isBusy={pendingIntent === 'publish'}
            onPress={() => submit('publish')}
          />
        )}
      </View>
      {!nextStep && (
        <Button
          label={t('editor.saveDraft')}
          variant="text"
          size="small"
          isBusy={pendingIntent === 'save'}
          onPress={() => submit('save')}
        />
      )}
    </>
  )
}
