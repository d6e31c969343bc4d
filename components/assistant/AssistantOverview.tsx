import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

export function AssistantOverview(): ReactElement {
  const { t } = useTranslation('assistant')
  const navigation = useAppNavigation()
  return (
    <View className="gap-3 pb-1">
      <Card variant="dark" className="gap-2">
        <View className="flex-row items-center gap-2">
          <Icon name="sparkles" color="accent" />
          <AppText variant="subheading" color="white" className="flex-1">
            {t('settings.heading')}
          </AppText>
        </View>
        <AppText variant="detail" color="onPrimaryMuted">
          {t('settings.description')}
        </AppText>
      </Card>
      <View>
        <ListRow
          icon="help-circle-outline"
          tone="warning"
          title={t('faqs.workspaceTitle')}
          subtitle={t('settings.faqsHint')}
          onPress={() => navigation.navigate('Faqs')}
        />
        <ListRow
          icon="time-outline"
          tone="info"
          title={t('officeHours.title')}
          subtitle={t('settings.officeHoursHint')}
          onPress={() => navigation.navigate('OfficeHours')}
        />
        <ListRow
          icon="flash-outline"
          tone="violet"
          title={t('templates.title')}
          subtitle={t('settings.templatesHint')}
          onPress={() => navigation.navigate('Templates')}
        />
      </View>
      <Section title={t('settings.listings')} />
    </View>
  )
}
