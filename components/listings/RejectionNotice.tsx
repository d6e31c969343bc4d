import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'

type RejectionNoticeProps = { reason: string | null | undefined }

export function RejectionNotice({ reason }: RejectionNoticeProps): ReactElement | null {
  const { t } = useTranslation('listings')
  if (!reason) return null
  return (
    <Notice tone="danger" icon="alert-circle" title={t('manage.rejectedTitle')} message={reason} />
  )
}
