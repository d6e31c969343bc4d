import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { SelectField } from '@/components/common/SelectField'
import type { Schema } from '@/lib/api/types'

import { CitySheet } from './CitySheet'

type CityFieldProps = {
  label: string
  value: Schema<'City'> | null
  onChange: (city: Schema<'City'>) => void
  errorCode?: string
}

export function CityField({ label, value, onChange, errorCode }: CityFieldProps): ReactElement {
  const { t } = useTranslation('explore')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <SelectField
        label={label}
        icon="location-outline"
        valueText={value ? `${value.name}, ${value.province}` : undefined}
        placeholder={t('city.choose')}
        errorCode={errorCode}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CitySheet title={label} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  )
}
