import { useEffect, type ReactElement } from 'react'
import { BackHandler, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useIsScreenFocused } from '@/hooks/common/useIsScreenFocused'
import type { ListingEditorState } from '@/hooks/listings/useListingEditor'
import { EDITOR_STEPS } from '@/lib/listings/steps'

type DraftFooterProps = { editor: ListingEditorState }

export function DraftFooter({ editor }: DraftFooterProps): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const { step, showStep, advanceTo, submit, pendingIntent } = editor
  const stepIndex = EDITOR_STEPS.indexOf(step)
  const previousStep = EDITOR_STEPS[stepIndex - 1]
  const nextStep = EDITOR_STEPS[stepIndex + 1]
  const isFocused = useIsScreenFocused()

  useEffect(() => {
    if (!previousStep || !isFocused) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      showStep(previousStep)
      return true
    })
    return () => subscription.remove()
  }, [isFocused, previousStep, showStep])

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
