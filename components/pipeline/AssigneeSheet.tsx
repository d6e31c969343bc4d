import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/common/Sheet'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useWorkload } from '@/hooks/pipeline/useWorkload'
import type { Schema } from '@/lib/api/types'
import { showSuccessToast } from '@/lib/feedback'
import { formatPersonName } from '@/lib/text'

import { AssigneeOptions, NO_ASSIGNEE } from './AssigneeOptions'
import { SheetQueryView } from './SheetQueryView'

type AssigneeSheetProps = {
  workspaceId: string
  card: Schema<'InquiryCard'>
  onClose: () => void
}

export function AssigneeSheet({ workspaceId, card, onClose }: AssigneeSheetProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const name = formatPersonName(card.renter.name)
  const { query } = useWorkload(workspaceId)
  const assign = useApiWrite('put', '/inquiries/{id}/assignee', {
    onSuccess({ assignee }) {
      showSuccessToast(
        assignee ? t('assignee.assignedTo', { name: assignee.name }) : t('assignee.none')
      )
      onClose()
    }
  })

  function saveAssignee(value = NO_ASSIGNEE): void {
    const assigneeId = value === NO_ASSIGNEE ? null : value
    void assign.run({ params: { id: card.id }, body: { assigneeId } })
  }

  return (
    <Sheet title={t('assignee.assignName', { name })} onClose={onClose}>
      <SheetQueryView query={query}>
        {(workload) => (
          <AssigneeOptions
            workload={workload}
            value={card.assignee?.id ?? NO_ASSIGNEE}
            onChange={saveAssignee}
          />
        )}
      </SheetQueryView>
    </Sheet>
  )
}
