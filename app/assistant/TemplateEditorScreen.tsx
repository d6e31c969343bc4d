import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { DeleteButton } from '@/components/assistant/DeleteButton'
import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { TextField } from '@/components/common/TextField'
import { useEditorExit } from '@/hooks/assistant/useEditorExit'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite, useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import { createRequiredText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MAX_TEMPLATE_BODY_LENGTH, MAX_TEMPLATE_TITLE_LENGTH } from '@/server/src/rules/assistant'

const schema = z.object({
  title: createRequiredText(MAX_TEMPLATE_TITLE_LENGTH),
  body: createRequiredText(MAX_TEMPLATE_BODY_LENGTH)
})

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const { t } = useTranslation(['assistant', 'common'])
  const { workspaceId, template } = route.params
  const form = useAppForm(
    schema,
    { title: template?.title ?? '', body: template?.body ?? '' },
    template ? undefined : `template:${workspaceId}`
  )
  const closeEditor = useEditorExit(form, !template)

  function saveTemplate(body: z.output<typeof schema>): Promise<unknown> {
    return template
      ? callApi('patch', '/templates/{id}', { params: { id: template.id }, body })
      : callApi('post', '/workspaces/{id}/templates', { params: { id: workspaceId }, body })
  }

  const save = useWrite(saveTemplate, {
    form,
    successMessage: t('templateEditor.saved'),
    onSuccess: closeEditor
  })
  const deleteTemplate = useApiWrite('delete', '/templates/{id}', {
    successMessage: t('templateEditor.deleted'),
    onSuccess: closeEditor
  })

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={t(template ? 'templateEditor.editTitle' : 'templateEditor.newTitle')}
        trailing={
          template && (
            <DeleteButton
              title={t('templateEditor.deleteTitle')}
              message={t('templateEditor.deleteMessage', { title: template.title })}
              onConfirm={() => deleteTemplate.run({ params: { id: template.id } })}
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
          name="title"
          icon="flash-outline"
          label={t('templateEditor.title')}
          hint={t('templateEditor.titleHint')}
          placeholder={t('templateEditor.titlePlaceholder')}
          maxLength={MAX_TEMPLATE_TITLE_LENGTH}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('templateEditor.body')}
          hint={t('templateEditor.bodyHint')}
          multiline
        />
      </ScreenBody>
    </Screen>
  )
}
