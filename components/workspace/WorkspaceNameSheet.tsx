import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import type { Schema } from '@/lib/api/types'
import { createRequiredText } from '@/lib/formRules'
import { selectWorkspace } from '@/lib/stores/session'
import { MAX_WORKSPACE_NAME_LENGTH } from '@/server/src/rules/workspaces'

const schema = z.object({ name: createRequiredText(MAX_WORKSPACE_NAME_LENGTH) })

type WorkspaceNameSheetProps = {
  /** The workspace to rename. Without it, the sheet creates one. */
  workspace?: Schema<'Membership'>
  onClose: () => void
}

export function WorkspaceNameSheet({ workspace, onClose }: WorkspaceNameSheetProps): ReactElement {
  const { t } = useTranslation(['workspace', 'common'])
  const form = useAppForm(schema, { name: workspace?.name ?? '' })
  const save = useWrite(
    async (body: z.output<typeof schema>) => {
      if (workspace)
        await callApi('patch', '/workspaces/{id}', { params: { id: workspace.id }, body })
      else selectWorkspace((await callApi('post', '/workspaces', { body })).id)
    },
    { form, onSuccess: onClose }
  )
  const submit = form.handleSubmit((body) => save.run(body))

  return (
    <Sheet
      title={t(workspace ? 'rename' : 'create')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} isBusy={save.isPending} onPress={submit} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        icon="briefcase-outline"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  )
}
