import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { Toggle } from '@/components/common/Toggle'
import { useSetPreference } from '@/hooks/notifications/useSetPreference'
import type { Schema } from '@/lib/api/types'
import { EMAILED_CATEGORIES } from '@/server/src/rules/notifications'

import { CATEGORY_STYLES } from './categoryStyles'

const PUSH_CHANNEL = { name: 'isPushEnabled', labelKey: 'preferences.push' } as const
const EMAIL_CHANNEL = { name: 'isEmailEnabled', labelKey: 'preferences.email' } as const

type PreferenceCardProps = { preference: Schema<'NotificationPreference'> }

export function PreferenceCard({ preference }: PreferenceCardProps): ReactElement {
  const { t } = useTranslation('notifications')
  const setPreference = useSetPreference()
  const { category } = preference
  const title = t(`categories.${category}.title`)
  const channels = EMAILED_CATEGORIES.includes(category)
    ? [PUSH_CHANNEL, EMAIL_CHANNEL]
    : [PUSH_CHANNEL]

  return (
    <Card>
      <View className="-my-2">
        <ListRow
          {...CATEGORY_STYLES[category]}
          title={title}
          subtitle={t(`categories.${category}.description`)}
        />
        {channels.map(({ name, labelKey }) => (
          <View key={name} className="min-h-12 flex-row items-center gap-3 border-t border-border">
            <AppText className="flex-1">{t(labelKey)}</AppText>
            <Toggle
              label={`${title}: ${t(labelKey)}`}
              value={preference[name]}
              onChange={(isEnabled) => setPreference.run({ category, channel: name, isEnabled })}
            />
          </View>
        ))}
      </View>
    </Card>
  )
}
