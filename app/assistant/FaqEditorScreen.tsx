import type { ReactElement } from 'react'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { DeleteButton } from '@/components/assistant/DeleteButton'
import { QuestionSuggestions } from '@/components/assistant/QuestionSuggestions'
import { Button } from '@/components/common/Button'
import { FieldFrame } from '@/components/common/FieldFrame'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { TextField } from '@/components/common/TextField'
import { useEditorExit } from '@/hooks/assistant/useEditorExit'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite, useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { createRequiredText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MAX_FAQ_ANSWER_LENGTH, MAX_FAQ_QUESTION_LENGTH } from '@/server/src/rules/assistant'

const schema = z.object({
  question: createRequiredText(MAX_FAQ_QUESTION_LENGTH),
  answer: createRequiredText(MAX_FAQ_ANSWER_LENGTH),
  scope: z.enum(['property', 'workspace'])
})

export function FaqEditorScreen({ route }: ScreenProps<'FaqEditor'>): ReactElement {
  const { t } = useTranslation(['assistant', 'common'])
  const { workspaceId, propertyId, faq, question = '' } = route.params
  const initial = faq ?? { question, answer: '', propertyId }
  const form = useAppForm(
    schema,
    {
      question: initial.question,
      answer: initial.answer,
      scope: initial.propertyId ? 'property' : 'workspace'
    },
    faq ? undefined : `faq:${propertyId ?? workspaceId}:${question}`
  )
  const [typedQuestion, scope] = useWatch({ control: form.control, name: ['question', 'scope'] })
  const closeEditor = useEditorExit(form, !faq)

  function saveFaq({ scope, ...text }: z.output<typeof schema>): Promise<unknown> {
    const body = { ...text, propertyId: scope === 'property' ? propertyId : null }
    return faq
      ? callApi('patch', '/faqs/{id}', { params: { id: faq.id }, body })
      : callApi('post', '/workspaces/{id}/faqs', { params: { id: workspaceId }, body })
  }

  const save = useWrite(saveFaq, {
    form,
    successMessage: t('faqEditor.saved'),
    onSuccess: closeEditor
  })
  const deleteFaq = useApiWrite('delete', '/faqs/{id}', {
    successMessage: t('faqEditor.deleted'),
    onSuccess: closeEditor
  })

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={t(faq ? 'faqEditor.editTitle' : 'faqEditor.newTitle')}
        trailing={
          faq && (
            <DeleteButton
              title={t('faqEditor.deleteTitle')}
              message={t(
                faq.propertyId ? 'faqEditor.deleteMessage' : 'faqEditor.deleteEverywhereMessage',
                { question: faq.question }
              )}
              onConfirm={() => deleteFaq.run({ params: { id: faq.id } })}
            />
          )
        }
      />
      <ScreenBody
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={save.isPending}
            onPress={form.handleSubmit(save.run)}
          />
        }>
        <TextField
          control={form.control}
          name="question"
          label={t('faqEditor.question')}
          hint={t('faqEditor.questionHint')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('answer')}
        />
        <TextField
          control={form.control}
          name="answer"
          label={t('faqEditor.answer')}
          hint={t('faqEditor.answerHint')}
          multiline
        />
        {propertyId ? (
          <FieldFrame label={t('faqEditor.scope')}>
            <SegmentedControl
              options={[
                { value: 'property', label: t('faqEditor.thisListing') },
                { value: 'workspace', label: t('faqs.allListings') }
              ]}
              value={scope}
              onChange={(value) => form.setValue('scope', value, { shouldDirty: true })}
            />
          </FieldFrame>
        ) : null}
        {typedQuestion === '' && (
          <QuestionSuggestions
            onSelect={(suggestion) => {
              form.setValue('question', suggestion, { shouldDirty: true, shouldValidate: true })
              form.setFocus('answer')
            }}
          />
        )}
      </ScreenBody>
    </Screen>
  )
}
