import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { SelectField } from '@/components/common/SelectField'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

import { PropertyPickerSheet } from './PropertyPickerSheet'

type PropertySelectFieldProps = {
  label: string
  /** A property id. */
  value: string | null | undefined
  /** Receives nulls when the user picks `allLabel`. */
  onChange: (propertyId: string | null, property: Schema<'WorkspaceProperty'> | null) => void
  errorCode?: string
  /** Adds a first option that stands for every listing. */
  allLabel?: string
}

/** Picks one of the selected workspace's listings. */
export function PropertySelectField({
  label,
  value,
  onChange,
  errorCode,
  allLabel
}: PropertySelectFieldProps): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const [isOpen, setIsOpen] = useState(false)
  const [picked, setPicked] = useState<Schema<'WorkspaceProperty'> | null>(null)
  const isValuePicked = picked?.id === value
  const { data: fetched } = useApiQuery(
    '/properties/{id}',
    { params: { id: value ?? '' } },
    { isEnabled: Boolean(value) && !isValuePicked }
  )
  const property = isValuePicked ? picked : fetched
  const title = property ? property.title || t('untitled') : t('common:loading')

  return (
    <>
      <SelectField
        label={label}
        icon="business-outline"
        valueText={value ? title : allLabel}
        placeholder={t('select.placeholder')}
        errorCode={errorCode}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PropertyPickerSheet
          title={label}
          selectedId={value || null}
          allLabel={allLabel}
          onClose={() => setIsOpen(false)}
          onPick={(item) => {
            setIsOpen(false)
            setPicked(item)
            onChange(item?.id ?? null, item)
          }}
        />
      )}
    </>
  )
}
