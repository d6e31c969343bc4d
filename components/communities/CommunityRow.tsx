import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { IconTile } from '@/components/common/IconTile'
import { COMMUNITY_ICONS } from '@/constants/communities'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

import { JoinButton } from './JoinButton'

type CommunityRowProps = { community: Schema<'Community'> }

export const CommunityRow = memo(function CommunityRow({
  community
}: CommunityRowProps): ReactElement {
  const { t } = useTranslation('communities')
  const navigation = useAppNavigation()
  const { id, name, kind, cityName, memberCount } = community
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Community', { communityId: id })}
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-70">
        <IconTile
          icon={COMMUNITY_ICONS[kind]}
          tone={kind === 'school' ? 'warning' : 'info'}
          size={52}
        />
        <View className="flex-1">
          <AppText variant="bodyBold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {cityName}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('memberCount', { count: memberCount })}
          </AppText>
        </View>
      </Pressable>
      {/* The key resets the busy state when the list recycles this row. */}
      <JoinButton key={id} community={community} joinedVariant="secondary" />
    </View>
  )
})
