import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import type { ToggleProps } from '@/components/common/Toggle'
import { ToggleRow } from '@/components/common/ToggleRow'

type PromoteRowProps = Omit<ToggleProps, 'label'>

export function PromoteRow(toggle: PromoteRowProps): ReactElement {
  const { t } = useTranslation('listings')
  return (
    <ToggleRow
      icon="megaphone"
      tone="warning"
      title={t('promote.title')}
      subtitle={t('promote.hint')}
      {...toggle}
    />
  )
}
