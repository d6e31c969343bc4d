import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useOperatorContact } from '@/hooks/account/useOperatorContact'

export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation('auth')
  const operator = useOperatorContact()
  return (
    <Notice
      tone="danger"
      icon="ban"
      title={t('errors.account_suspended')}
      message={t('suspension.message')}
      action={
        operator && {
          label: t('suspension.appeal'),
          onPress: () => operator.composeEmail(t('suspension.emailSubject'))
        }
      }
    />
  )
}
