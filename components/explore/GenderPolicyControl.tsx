import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/common/SegmentedControl'
import type { GenderPolicy } from '@/server/src/rules/properties'

const DISPLAY_ORDER = ['any', 'female', 'male'] as const

type GenderPolicyControlProps = { value: GenderPolicy; onChange: (policy: GenderPolicy) => void }

export function GenderPolicyControl(field: GenderPolicyControlProps): ReactElement {
  const { t } = useTranslation('explore')
  const options = DISPLAY_ORDER.map((value) => ({ value, label: t(`filters.genders.${value}`) }))
  return <SegmentedControl options={options} {...field} />
}
