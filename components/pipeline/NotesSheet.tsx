import type { ReactElement } from 'react'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Sheet } from '@/components/common/Sheet'
import { TextField } from '@/components/common/TextField'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { createOptionalText } from '@/lib/formRules'
import { MAX_NOTES_LENGTH } from '@/server/src/rules/pipeline'

// `originalNotes` is stored with the draft, so that a teammate's later change is noticed.
const schema = z.object({ notes: createOptionalText(MAX_NOTES_LENGTH), originalNotes: z.string() })

type NotesSheetProps = { inquiry: Schema<'Inquiry'>; onClose: () => void }

export function NotesSheet({ inquiry, onClose }: NotesSheetProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const { id, notes: savedNotes } = inquiry
  const form = useAppForm(
    schema,
    { notes: savedNotes, originalNotes: savedNotes },
    `inquiry-notes:${id}`
  )
  const hasConflict = useWatch({ control: form.control, name: 'originalNotes' }) !== savedNotes
  const save = useApiWrite('put', '/inquiries/{id}/notes', {
    form,
    successMessage: t('notes.saved'),
    onSuccess() {
      form.markSaved()
      onClose()
    }
  })
  const submit = form.handleSubmit(({ notes }) =>
    save.run({ params: { id }, body: { notes, previousNotes: savedNotes } })
  )

  return (
    <Sheet
      title={t('notes.title')}
      onClose={onClose}
      footer={
        <Button
          label={hasConflict ? t('notes.replace') : t('common:actions.save')}
          isBusy={save.isPending}
          onPress={submit}
        />
      }>
      {hasConflict && !save.isPending && (
        <Notice title={t('notes.changedTitle')} message={savedNotes || t('notes.empty')} />
      )}
      <TextField control={form.control} name="notes" label={t('notes.hint')} multiline />
    </Sheet>
  )
}
