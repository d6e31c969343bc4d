import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import type { Schema } from '@/lib/api/types'
import { hasPermission, type WorkspaceRole } from '@/server/src/rules/workspaces'

type InquiryNoticeProps = { inquiry: Schema<'Inquiry'>; role: WorkspaceRole }

/** Says what the inquiry is waiting for, when it is something that this member cannot do. */
export function InquiryNotice({ inquiry, role }: InquiryNoticeProps): ReactElement | null {
  const { t } = useTranslation('pipeline')
  const { stage, idStatus, lease } = inquiry
  if (stage === 'applied' && idStatus !== 'verified') {
    const message = t(idStatus === 'pending' ? 'inquiry.idPending' : 'inquiry.idMissing')
    return <Notice icon="time" message={message} />
  }
  if (stage !== 'approved' || lease?.isSigned) return null
  if (lease) return <Notice tone="info" icon="time" message={t('inquiry.awaitingSignature')} />
  if (hasPermission(role, 'manage')) return null
  return <Notice tone="info" message={t('inquiry.awaitingLease')} />
}
