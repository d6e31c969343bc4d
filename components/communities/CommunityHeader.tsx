import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '@/components/common/AppText'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { COMMUNITY_ICONS } from '@/constants/communities'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { joinDetails } from '@/lib/text'

import { JoinButton } from './JoinButton'

type CommunityHeaderProps = { community: Schema<'Community'> }

export function CommunityHeader({ community }: CommunityHeaderProps): ReactElement {
  const { t } = useTranslation(['communities', 'common'])
  const navigation = useAppNavigation()
  const { top } = useSafeAreaInsets()
  const isModerator = useCurrentUser().roles.includes('moderator')
  return (
    <View className="mb-1 gap-3 bg-accentSoft px-5 pb-4" style={{ paddingTop: top + 8 }}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          variant="floating"
          label={t('common:actions.back')}
          className="mr-auto"
          onPress={navigation.goBack}
        />
        {isModerator && (
          <IconButton
            icon="create-outline"
            variant="floating"
            label={t('editor.editTitle')}
            onPress={() => navigation.navigate('EditCommunity', { communityId: community.id })}
          />
        )}
        <JoinButton community={community} joinedVariant="white" />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-[18px] bg-accent">
          <Icon name={COMMUNITY_ICONS[community.kind]} size={26} />
        </View>
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {community.name}
          </AppText>
          <AppText variant="detail" color="muted">
            {joinDetails([community.cityName, t('memberCount', { count: community.memberCount })])}
          </AppText>
        </View>
      </View>
    </View>
  )
}
