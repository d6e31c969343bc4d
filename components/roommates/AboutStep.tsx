import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { FieldFrame } from '@/components/common/FieldFrame'
import { TextField } from '@/components/common/TextField'
import { ToggleRow } from '@/components/common/ToggleRow'
import type { LifestyleForm } from '@/hooks/roommates/useLifestyleForm'
import { GENDERS, MAX_BIO_LENGTH } from '@/server/src/rules/roommates'

type AboutStepProps = { form: LifestyleForm }

export function AboutStep({ form: { control } }: AboutStepProps): ReactElement {
  const { t } = useTranslation('roommates')
  const { field: gender } = useController({ control, name: 'gender' })
  const { field: isSameGenderOnly } = useController({ control, name: 'isSameGenderOnly' })
  const { field: isVisible } = useController({ control, name: 'isVisible' })
  return (
    <>
      <TextField
        control={control}
        name="bio"
        label={t('editor.about.bio')}
        placeholder={t('editor.about.bioPlaceholder')}
        hint={t('editor.about.bioHint')}
        maxLength={MAX_BIO_LENGTH}
        multiline
      />
      <FieldFrame label={t('editor.about.gender')}>
        <View className="flex-row flex-wrap gap-2">
          {GENDERS.map((option) => (
            <Chip
              key={option}
              label={t(`genders.${option}`)}
              isSelected={option === gender.value}
              onPress={() => gender.onChange(option === gender.value ? null : option)}
            />
          ))}
        </View>
      </FieldFrame>
      <View>
        {gender.value && (
          <ToggleRow
            title={t('editor.about.sameGender')}
            subtitle={t('editor.about.sameGenderHint')}
            value={isSameGenderOnly.value}
            onChange={isSameGenderOnly.onChange}
          />
        )}
        <ToggleRow
          title={t('editor.about.visible')}
          subtitle={t('editor.about.visibleHint')}
          value={isVisible.value}
          onChange={isVisible.onChange}
        />
      </View>
    </>
  )
}
