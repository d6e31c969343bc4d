import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

const APPEARANCES = {
  none: { icon: 'shield-outline', tone: 'info' },
  pending: { icon: 'time-outline', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' }
} as const

export function IdStatusCard(): ReactElement {
  const { t } = useTranslation('account')
  const navigation = useAppNavigation()
  const { idStatus } = useCurrentUser()
  return (
    <Card className="py-1">
      <ListRow
        {...APPEARANCES[idStatus]}
        title={t(`idStatus.${idStatus}.title`)}
        subtitle={t(`idStatus.${idStatus}.subtitle`)}
        onPress={() => navigation.navigate('IdVerification')}
      />
    </Card>
  )
}
