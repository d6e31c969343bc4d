import { useTranslation } from 'react-i18next'

import type { Schema } from '@/lib/api/types'
import { formatDateTime, formatShortDate, formatTimeAgo } from '@/lib/dates'
import { isOpenStage } from '@/server/src/rules/pipeline'

type Progress = Omit<Schema<'ApplicationCard'>, 'property'>

export function isUpcoming(instant: string): boolean {
  return Date.parse(instant) > Date.now()
}

/** Returns a card's most useful date: its next viewing, its move-in, or its last change. */
export function useProgressText({ stage, viewingAt, moveInDate, updatedAt }: Progress): string {
  const { t } = useTranslation('pipeline')
  if (viewingAt && isUpcoming(viewingAt)) return formatDateTime(viewingAt)
  if (moveInDate && isOpenStage(stage)) return t('movesIn', { date: formatShortDate(moveInDate) })
  return t('applications.updated', { time: formatTimeAgo(updatedAt) })
}
