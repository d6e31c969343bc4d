import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import { Photo } from '@/components/common/Photo'

type CapturedPhotoRowProps = { uri: string | null }

export function CapturedPhotoRow({ uri }: CapturedPhotoRowProps): ReactElement {
  const { t } = useTranslation('verification')
  return (
    <View className="rounded-card border border-border px-3.5 py-1">
      <ListRow
        leading={<Photo url={uri} isPrivate className="h-11 w-16 rounded-[10px]" />}
        title={t('front.name')}
        subtitle={t('front.added')}
        trailing={<Icon name="checkmark-circle" size={24} color="success" />}
      />
    </View>
  )
}
