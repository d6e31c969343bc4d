import type { ReactElement } from 'react'

import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { TextField } from '@/components/common/TextField'
import { ListingAttachmentField } from '@/components/communities/ListingAttachmentField'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { createRequiredText } from '@/lib/formRules'
import type { ScreenProps } from '@/lib/navigation/routes'
import { MAX_POST_LENGTH } from '@/server/src/rules/communities'
import { getPublicName } from '@/server/src/rules/names'

const schema = z.object({
  body: createRequiredText(MAX_POST_LENGTH),
  property: z.custom<Schema<'PropertySummary'> | null>()
})

export function ComposePostScreen({ navigation, route }: ScreenProps<'ComposePost'>): ReactElement {
  const { t } = useTranslation('communities')
  const user = useCurrentUser()
  const params = { id: route.params.communityId }
  const community = useApiQuery('/communities/{id}', { params })
  const form = useAppForm(schema, { body: '', property: null }, `post:${params.id}`)
  const createPost = useApiWrite('post', '/communities/{id}/posts', {
    form,
    successMessage: t('compose.done'),
    onSuccess: () => {
      form.markSaved()
      navigation.goBack()
    }
  })
  const submit = form.handleSubmit(({ body, property }) =>
    createPost.run({ params, body: { body, propertyId: property?.id } })
  )

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('compose.title')} />
      <ScreenBody
        footer={
          <Button label={t('compose.submit')} isBusy={createPost.isPending} onPress={submit} />
        }>
        <ListRow
          leading={<Avatar name={user.name} url={user.avatarUrl} />}
          title={getPublicName({ name: user.name, isLandlord: user.roles.includes('landlord') })}
          subtitle={community.data && t('compose.destination', { name: community.data.name })}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('post.own')}
          placeholder={t('compose.placeholder')}
          hint={t('compose.hint')}
          maxLength={MAX_POST_LENGTH}
          multiline
          autoFocus
        />
        <Controller
          control={form.control}
          name="property"
          render={({ field }) => (
            <ListingAttachmentField value={field.value} onChange={field.onChange} />
          )}
        />
      </ScreenBody>
    </Screen>
  )
}
