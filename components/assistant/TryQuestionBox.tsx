import { useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { TextField } from '@/components/common/TextField'
import { colors } from '@/constants/theme'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { createRequiredText } from '@/lib/formRules'
import { MAX_FAQ_QUESTION_LENGTH } from '@/server/src/rules/assistant'

import { ReplyPreview } from './ReplyPreview'

const schema = z.object({ question: createRequiredText(MAX_FAQ_QUESTION_LENGTH) })

type Exchange = { question: string; reply: Schema<'AssistantReplyPreview'> }

type TryQuestionBoxProps = { workspaceId: string; propertyId: string }

export function TryQuestionBox({ workspaceId, propertyId }: TryQuestionBoxProps): ReactElement {
  const { t } = useTranslation('assistant')
  const navigation = useAppNavigation()
  const canManage = usePermission('manage', workspaceId)
  const [exchange, setExchange] = useState<Exchange>()
  const form = useAppForm(schema, { question: '' })
  const preview = useApiWrite('post', '/properties/{id}/assistant-previews', {
    form,
    invalidates: [],
    onSuccess: (reply, { body }) => {
      setExchange({ question: body.question, reply })
      if (reply.outcome !== 'failed') form.reset()
    }
  })
  const submit = form.handleSubmit((body) => preview.run({ params: { id: propertyId }, body }))

  /** Puts the question back in the field, ready to try again once the FAQ exists. */
  function addFaq(question: string): void {
    setExchange(undefined)
    form.setValue('question', question)
    navigation.navigate('FaqEditor', { workspaceId, propertyId, question })
  }

  return (
    <Card variant="surface" className="gap-3">
      <TextField
        control={form.control}
        name="question"
        label={t('preview.label')}
        hint={exchange ? undefined : t('preview.hint')}
        placeholder={t('preview.placeholder')}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
        trailing={
          preview.isPending ? (
            <ActivityIndicator
              aria-label={t('preview.waiting')}
              color={colors.primary}
              className="w-11"
            />
          ) : (
            <IconButton
              icon="arrow-up"
              variant="primary"
              label={t('preview.ask')}
              onPress={submit}
            />
          )
        }
      />
      {exchange && (
        <ReplyPreview
          {...exchange}
          onAddFaq={canManage ? () => addFaq(exchange.question) : undefined}
        />
      )}
    </Card>
  )
}
