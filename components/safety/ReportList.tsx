import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import type { ReportAction } from '@/server/src/rules/safety'

import { ReportCard } from './ReportCard'
import { ReportDecisionSheet } from './ReportDecisionSheet'

export function ReportList(): ReactElement {
  const { t } = useTranslation('safety')
  const reports = useApiList('/moderation/reports', {})
  const [decision, setDecision] = useState<{ report: Schema<'Report'>; action: ReportAction }>()
  return (
    <>
      <QueryList
        query={reports}
        getKey={({ id }) => id}
        skeleton="cards"
        gap={12}
        empty={{
          icon: 'checkmark-done',
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage')
        }}
        renderItem={(report) => (
          <ReportCard report={report} onAction={(action) => setDecision({ report, action })} />
        )}
      />
      {decision && <ReportDecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </>
  )
}
