import { useRef, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconButton } from '@/components/common/IconButton'
import { colors, MAX_FONT_SCALE } from '@/constants/theme'
import { useIsOnline } from '@/hooks/common/useIsOnline'
import { checkOnline } from '@/hooks/common/useWrite'
import { useRequestNotificationPermission } from '@/hooks/notifications/useRequestNotificationPermission'
import type { Schema } from '@/lib/api/types'
import { playSelectionHaptic } from '@/lib/haptics'
import { appendToMessageDraft, saveMessageDraft, useMessageDraft } from '@/lib/stores/chatDrafts'
import { enqueueMessage } from '@/lib/stores/chatOutbox'
import { MAX_MESSAGE_LENGTH } from '@/server/src/rules/chat'

import { QuickReplies } from './QuickReplies'

type ComposerProps = { conversation: Schema<'Conversation'> }

export function Composer({ conversation: { id, side, workspaceId } }: ComposerProps): ReactElement {
  const { t } = useTranslation('chat')
  const isOnline = useIsOnline()
  const requestNotificationPermission = useRequestNotificationPermission()
  const input = useRef<TextInput>(null)
  const draft = useMessageDraft(id)
  const body = draft.trim()
  const excessLength = body.length - MAX_MESSAGE_LENGTH

  function insertText(text: string): void {
    appendToMessageDraft(id, text)
    input.current?.focus()
  }

  function sendDraft(): void {
    if (!checkOnline()) return
    playSelectionHaptic()
    enqueueMessage(id, body)
    saveMessageDraft(id, '')
    void requestNotificationPermission()
  }

  return (
    <View className="gap-1.5 py-2">
      {side === 'second' && workspaceId ? (
        <QuickReplies workspaceId={workspaceId} onInsert={insertText} />
      ) : null}
      {excessLength > 0 && (
        <AppText role="alert" variant="caption" color="danger" className="px-5">
          {t('composer.tooLong', { count: excessLength })}
        </AppText>
      )}
      <View className="flex-row items-end gap-2 px-5 pt-0.5">
        <View className="min-w-0 flex-1 rounded-photo bg-surface py-1.5">
          <TextInput
            ref={input}
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={draft}
            onChangeText={(text) => saveMessageDraft(id, text)}
            className="max-h-28 min-h-8 px-4 py-1.5 font-medium text-[15px] text-primary"
            hitSlop={6}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          variant="primary"
          isDisabled={body === '' || excessLength > 0}
          // Offline it looks disabled, and still takes the press in order to say why.
          className={isOnline ? undefined : 'opacity-40'}
          onPress={sendDraft}
        />
      </View>
    </View>
  )
}
