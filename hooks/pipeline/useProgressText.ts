import { useTranslation } from 'react-i18next'

import type { Schema } from '@/lib/api/types'
import { formatShortDate, formatTime, formatTimeAgo } from '@/lib/dates'
import { isUpcoming } from '@/lib/pipeline/viewings'
import { isOpenStage, isStageBefore } from '@/server/src/rules/pipeline'

type Progress = Omit<Schema<'ApplicationCard'>, 'property'>

/** Returns a card's most useful date: its next viewing, its move-in, or its last change. */
export function useProgressText({ stage, viewingAt, moveInDate, updatedAt }: Progress): string {
  const { t } = useTranslation('pipeline')
  if (viewingAt && isUpcoming(viewingAt) && isStageBefore(stage, 'approved')) {
    return t('viewingAt', { date: formatShortDate(viewingAt), time: formatTime(viewingAt) })
  }
  if (moveInDate && isOpenStage(stage)) return t('movesIn', { date: formatShortDate(moveInDate) })
  return t('applications.updated', { time: formatTimeAgo(updatedAt) })
}
