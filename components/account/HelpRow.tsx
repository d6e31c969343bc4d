import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { useOperatorContact } from '@/hooks/account/useOperatorContact'

export function HelpRow(): ReactElement | null {
  const { t } = useTranslation('account')
  const operator = useOperatorContact()
  if (!operator) return null
  return (
    <ListRow
      icon="help-buoy-outline"
      title={t('help.title')}
      subtitle={operator.email}
      onPress={() => operator.composeEmail(t('help.emailSubject'))}
    />
  )
}
