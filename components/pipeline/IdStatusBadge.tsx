import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'
import type { IdStatus } from '@/server/src/rules/accounts'

const APPEARANCES: Record<IdStatus, { tone: Tone; icon: IconName }> = {
  none: { tone: 'neutral', icon: 'shield-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle' }
}

type IdStatusBadgeProps = { idStatus: IdStatus }

export function IdStatusBadge({ idStatus }: IdStatusBadgeProps): ReactElement {
  const { t } = useTranslation('pipeline')
  return <Badge label={t(`idStatuses.${idStatus}`)} {...APPEARANCES[idStatus]} />
}
