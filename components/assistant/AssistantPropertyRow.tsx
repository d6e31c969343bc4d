import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { Photo } from '@/components/common/Photo'
import { Toggle } from '@/components/common/Toggle'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useSetAssistantEnabled } from '@/hooks/assistant/useSetAssistantEnabled'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

type AssistantPropertyRowProps = { property: Schema<'AssistantProperty'> }

export function AssistantPropertyRow({ property }: AssistantPropertyRowProps): ReactElement {
  const { t } = useTranslation('assistant')
  const navigation = useAppNavigation()
  const canManage = usePermission('manage')
  const setEnabled = useSetAssistantEnabled()
  const { id, photoUrl, aiEnabled, faqCount } = property
  const title = property.title || t('untitledListing')

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ListRow
          leading={<Photo url={photoUrl} className="h-11 w-11 rounded-[14px]" />}
          title={title}
          subtitle={
            faqCount > 0 ? t('settings.faqCount', { count: faqCount }) : t('settings.noFaqs')
          }
          trailing={<View className="h-7 w-px bg-border" />}
          onPress={() => navigation.navigate('Faqs', { propertyId: id })}
        />
      </View>
      <Toggle
        label={t('settings.switchLabel', { title })}
        value={aiEnabled}
        isDisabled={!canManage}
        onChange={(isEnabled) => setEnabled.run({ id, aiEnabled: isEnabled })}
      />
    </View>
  )
}
