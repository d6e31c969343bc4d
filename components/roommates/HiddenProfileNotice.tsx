import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'

type HiddenProfileNoticeProps = { profile: Schema<'LifestyleProfile'> }

export function HiddenProfileNotice({ profile }: HiddenProfileNoticeProps): ReactElement {
  const { t } = useTranslation('roommates')
  const save = useApiWrite('put', '/me/lifestyle-profile', { successMessage: t('matches.shown') })
  const showAction = {
    label: t('matches.show'),
    onPress: () => void save.run({ body: { ...profile, isVisible: true } })
  }

  return (
    <View className="pb-3">
      <Notice icon="eye-off" message={t('matches.hidden')} action={showAction} />
    </View>
  )
}
