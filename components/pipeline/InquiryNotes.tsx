import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Section } from '@/components/common/Section'
import type { Schema } from '@/lib/api/types'

import { NotesSheet } from './NotesSheet'

type InquiryNotesProps = { inquiry: Schema<'Inquiry'>; isEditable: boolean }

export function InquiryNotes({ inquiry, isEditable }: InquiryNotesProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const [isEditing, setIsEditing] = useState(false)
  const editAction = {
    label: inquiry.notes ? t('common:actions.edit') : t('notes.add'),
    onPress: () => setIsEditing(true)
  }
  return (
    <Section title={t('notes.title')} action={isEditable ? editAction : undefined}>
      <Card variant="surface">
        <AppText selectable color={inquiry.notes ? 'primary' : 'muted'}>
          {inquiry.notes || t('notes.empty')}
        </AppText>
      </Card>
      {isEditing && <NotesSheet inquiry={inquiry} onClose={() => setIsEditing(false)} />}
    </Section>
  )
}
