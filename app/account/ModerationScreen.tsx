import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import type { ScreenProps } from '@/lib/navigation/routes'

const TASKS = [
  { screenName: 'IdQueue', icon: 'id-card-outline', tone: 'success' },
  { screenName: 'ListingQueue', icon: 'business-outline', tone: 'info' },
  { screenName: 'ReportQueue', icon: 'flag-outline', tone: 'danger' },
  { screenName: 'CreateCommunity', icon: 'school-outline', tone: 'warning' }
] as const

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation('account')
  return (
    <Screen>
      <ScreenHeader title={t('moderation.title')} />
      <ScreenBody>
        <AppText color="muted">{t('moderation.introduction')}</AppText>
        {TASKS.map(({ screenName, icon, tone }) => (
          <Card key={screenName} className="py-2">
            <ListRow
              icon={icon}
              tone={tone}
              title={t(`moderation.${screenName}.title`)}
              subtitle={t(`moderation.${screenName}.subtitle`)}
              onPress={() => navigation.navigate(screenName)}
            />
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  )
}
