import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { Notice } from '@/components/common/Notice'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ConnectionActions } from '@/components/roommates/ConnectionActions'
import { LifestyleBadges } from '@/components/roommates/LifestyleBadges'
import { ScoreBreakdown } from '@/components/roommates/ScoreBreakdown'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useBlockUser } from '@/hooks/safety/useBlockUser'
import { showActionMenu } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'
import { formatBudget } from '@/lib/roommates/wording'
import { joinDetails } from '@/lib/text'

export function RoommateProfileScreen({
  navigation,
  route
}: ScreenProps<'RoommateProfile'>): ReactElement {
  const { t } = useTranslation(['roommates', 'safety', 'common'])
  const { userId } = route.params
  const matchQuery = useApiQuery('/roommates/matches/{id}', { params: { id: userId } })
  const blockUser = useBlockUser()
  const loadedName = matchQuery.data?.name

  function showMenu(name: string): void {
    showActionMenu(name, [
      {
        label: t('safety:report.titles.user'),
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Report', { subjectType: 'user', subjectId: userId })
      },
      {
        label: t('safety:block.action', { name }),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: async () => {
          if (await blockUser({ id: userId, name })) navigation.goBack()
        }
      }
    ])
  }

  return (
    <Screen>
      <ScreenHeader
        trailing={
          loadedName !== undefined && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              onPress={() => showMenu(loadedName)}
            />
          )
        }
      />
      <QueryView query={matchQuery} skeleton="profile">
        {(match) => (
          <ScreenBody
            onRefresh={matchQuery.refetch}
            footer={<ConnectionActions match={match} size="regular" />}>
            <View className="items-center gap-1">
              <Avatar name={match.name} url={match.avatarUrl} size={96} />
              <AppText role="heading" variant="title" className="mt-2 text-center">
                {match.name}
              </AppText>
              <AppText color="muted" className="text-center">
                {joinDetails([
                  match.gender && t(`genders.${match.gender}`),
                  match.cityName,
                  formatBudget(match)
                ])}
              </AppText>
            </View>
            <LifestyleBadges badges={match.badges} deductions={match.deductions} isCentered />
            {match.bio ? <AppText className="text-center">{match.bio}</AppText> : null}
            <ScoreBreakdown match={match} />
            <Notice
              tone={match.badges.includes('id_verified') ? 'neutral' : 'warning'}
              icon="shield-half"
              title={match.badges.includes('id_verified') ? undefined : t('profile.unverified')}
              message={t('profile.safetyTip')}
            />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  )
}
