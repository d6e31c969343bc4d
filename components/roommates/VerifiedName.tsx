import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'

type VerifiedNameProps = { name: string; isVerified: boolean; variant: 'subheading' | 'bodyBold' }

export function VerifiedName({ name, isVerified, variant }: VerifiedNameProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-1.5">
      <AppText variant={variant} numberOfLines={1} className="shrink">
        {name}
      </AppText>
      {isVerified && (
        <View accessible role="img" aria-label={t('idVerified')}>
          <Icon name="shield-checkmark" color="success" size={15} />
        </View>
      )}
    </View>
  )
}
