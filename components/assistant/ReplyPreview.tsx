import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { MessageCaption } from '@/components/chat/MessageCaption'
import { SpeechBalloon } from '@/components/chat/SpeechBalloon'
import { Notice } from '@/components/common/Notice'
import type { Schema } from '@/lib/api/types'

type ReplyPreviewProps = {
  question: string
  reply: Schema<'AssistantReplyPreview'>
  onAddFaq?: () => void
}

export function ReplyPreview({ question, reply, onAddFaq }: ReplyPreviewProps): ReactElement {
  const { t } = useTranslation('assistant')
  const { outcome, body, sourceLabel } = reply
  const sourceText = sourceLabel ? t('preview.fromFaq', { sourceLabel }) : t('preview.fromListing')

  return (
    <View aria-live="polite" className="gap-2">
      <SpeechBalloon text={question} variant="incomingOnSurface" />
      {body ? <SpeechBalloon text={body} variant="own" /> : null}
      {outcome === 'answered' && (
        <MessageCaption text={sourceText} isOwnSide icon="sparkles" iconColor="warning" />
      )}
      {outcome === 'unsure' && (
        <Notice
          icon="flag"
          message={t('preview.unsure')}
          action={onAddFaq && { label: t('preview.addFaq'), onPress: onAddFaq }}
        />
      )}
      {outcome === 'failed' && (
        <Notice tone="danger" icon="warning" message={t('preview.failed')} />
      )}
    </View>
  )
}
