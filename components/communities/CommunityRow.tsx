import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { IconTile } from '@/components/common/IconTile'
import { COMMUNITY_ICONS } from '@/constants/communities'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

import { CommunityCaption } from './CommunityCaption'
import { JoinButton } from './JoinButton'

type CommunityRowProps = { community: Schema<'Community'> }

export const CommunityRow = memo(function CommunityRow({
  community
}: CommunityRowProps): ReactElement {
  const navigation = useAppNavigation()
  const { id, name, kind } = community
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
          <CommunityCaption community={community} />
        </View>
      </Pressable>
      {/* The key resets the busy state when the list recycles this row. */}
      <JoinButton key={id} community={community} joinedVariant="secondary" />
    </View>
  )
})
