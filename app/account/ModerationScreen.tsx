import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ModerationTaskCard } from '@/components/account/ModerationTaskCard'
import { AppText } from '@/components/common/AppText'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useApiList } from '@/hooks/common/useApiQuery'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { ScreenProps } from '@/lib/navigation/routes'

const TASKS = [
  { screenName: 'IdQueue', icon: 'id-card-outline', tone: 'success' },
  { screenName: 'ListingQueue', icon: 'business-outline', tone: 'info' },
  { screenName: 'ReportQueue', icon: 'flag-outline', tone: 'danger' },
  { screenName: 'CreateCommunity', icon: 'school-outline', tone: 'warning' }
] as const

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation('account')
  const queues = {
    IdQueue: useApiList('/moderation/id-submissions', {}),
    ListingQueue: useApiList('/moderation/properties', {}),
    ReportQueue: useApiList('/moderation/reports', {}),
    CreateCommunity: undefined
  }
  return (
    <Screen>
      <ScreenHeader title={t('moderation.title')} />
      <ScreenBody onRefresh={invalidateQueries}>
        <AppText color="muted">{t('moderation.introduction')}</AppText>
        {TASKS.map(({ screenName, icon, tone }) => (
          <ModerationTaskCard
            key={screenName}
            queue={queues[screenName]}
            icon={icon}
            tone={tone}
            title={t(`moderation.${screenName}.title`)}
            subtitle={t(`moderation.${screenName}.subtitle`)}
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </ScreenBody>
    </Screen>
  )
}
