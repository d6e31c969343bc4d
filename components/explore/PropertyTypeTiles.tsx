import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { OptionTiles } from '@/components/common/OptionTiles'
import { PROPERTY_TYPE_ICONS } from '@/constants/amenities'
import { PROPERTY_TYPES, type PropertyType } from '@/server/src/rules/properties'

type PropertyTypeTilesProps = {
  value: PropertyType | undefined
  onChange: (type: PropertyType) => void
}

export function PropertyTypeTiles(field: PropertyTypeTilesProps): ReactElement {
  const { t } = useTranslation('explore')
  const options = PROPERTY_TYPES.map((value) => ({
    value,
    label: t(`types.${value}`),
    icon: PROPERTY_TYPE_ICONS[value]
  }))
  return <OptionTiles options={options} {...field} />
}
