import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { Notice } from '@/components/common/Notice'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useBlockUser } from '@/hooks/safety/useBlockUser'
import type { Schema } from '@/lib/api/types'

type ListingSafetySectionProps = { property: Schema<'Property'> }

export function ListingSafetySection({ property }: ListingSafetySectionProps): ReactElement {
  const { t } = useTranslation(['explore', 'safety'])
  const navigation = useAppNavigation()
  const blockUser = useBlockUser()
  const { id: subjectId, owner } = property

  async function blockOwner(): Promise<void> {
    if (await blockUser(owner)) navigation.goBack()
  }

  return (
    <View>
      <View className="pb-2">
        <Notice tone="neutral" icon="shield-checkmark" message={t('detail.safety')} />
      </View>
      <ListRow
        icon="flag-outline"
        title={t('detail.report')}
        onPress={() => navigation.navigate('Report', { subjectType: 'property', subjectId })}
      />
      {owner.name !== '' && (
        <ListRow
          icon="ban-outline"
          title={t('safety:block.action', { name: owner.name })}
          onPress={() => void blockOwner()}
        />
      )}
    </View>
  )
}
