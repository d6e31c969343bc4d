import type { ReactElement } from 'react'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { OptionTiles } from '@/components/common/OptionTiles'
import { ScreenBody } from '@/components/common/ScreenBody'
import { TextField } from '@/components/common/TextField'
import { CityField } from '@/components/explore/CityField'
import { COMMUNITY_ICONS } from '@/constants/communities'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard'
import { useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import type { Schema } from '@/lib/api/types'
import { requiredCity } from '@/lib/cityRule'
import { createOptionalText, createRequiredText } from '@/lib/formRules'
import {
  COMMUNITY_KINDS,
  MAX_COMMUNITY_DESCRIPTION_LENGTH,
  MAX_COMMUNITY_NAME_LENGTH
} from '@/server/src/rules/communities'

const schema = z.object({
  kind: z.enum(COMMUNITY_KINDS),
  name: createRequiredText(MAX_COMMUNITY_NAME_LENGTH),
  city: requiredCity,
  description: createOptionalText(MAX_COMMUNITY_DESCRIPTION_LENGTH)
})

type CommunityFormProps = {
  /** Omit it to create a community. */
  community?: Schema<'CommunityDetail'>
  onSaved: (communityId: string) => void
}

export function CommunityForm({ community, onSaved }: CommunityFormProps): ReactElement {
  const { t } = useTranslation('communities')
  const form = useAppForm(
    schema,
    community ?? { kind: 'area', name: '', city: null, description: '' }
  )
  const allowLeaving = useDiscardGuard(form.formState.isDirty)

  function saveCommunity({ city, ...fields }: z.output<typeof schema>) {
    const body = { ...fields, cityCode: city.code }
    return community
      ? callApi('put', '/moderation/communities/{id}', { params: { id: community.id }, body })
      : callApi('post', '/moderation/communities', { body })
  }

  const save = useWrite(saveCommunity, {
    form,
    successMessage: t('editor.saved'),
    onSuccess: ({ id }) => {
      allowLeaving()
      onSaved(id)
    }
  })
  const kindOptions = COMMUNITY_KINDS.map((value) => ({
    value,
    label: t(`editor.kinds.${value}`),
    icon: COMMUNITY_ICONS[value]
  }))

  return (
    <ScreenBody
      footer={
        <Button
          label={community ? t('actions.save', { ns: 'common' }) : t('editor.create')}
          isBusy={save.isPending}
          onPress={form.handleSubmit(save.run)}
        />
      }>
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <OptionTiles options={kindOptions} value={field.value} onChange={field.onChange} />
        )}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        maxLength={MAX_COMMUNITY_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            label={t('editor.city')}
            value={field.value}
            errorCode={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('editor.description')}
        hint={t('editor.descriptionHint')}
        maxLength={MAX_COMMUNITY_DESCRIPTION_LENGTH}
        multiline
      />
    </ScreenBody>
  )
}
