import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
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
      <View className="max-w-[85%] self-start rounded-card rounded-bl-md bg-white px-3.5 py-2.5">
        <AppText>{question}</AppText>
      </View>
      {body ? (
        <View className="max-w-[85%] self-end rounded-card rounded-br-md bg-primary px-3.5 py-2.5">
          <AppText color="white">{body}</AppText>
        </View>
      ) : null}
      {outcome === 'answered' && (
        <View className="flex-row items-center justify-end gap-1">
          <Icon name="sparkles" size={13} color="warning" />
          <AppText variant="caption" color="muted" className="shrink">
            {sourceText}
          </AppText>
        </View>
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
