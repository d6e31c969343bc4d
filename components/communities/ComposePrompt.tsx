import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useMembership } from '@/hooks/communities/useMembership'
import type { Schema } from '@/lib/api/types'

type ComposePromptProps = { community: Schema<'Community'> }

export function ComposePrompt({ community }: ComposePromptProps): ReactElement {
  const { t } = useTranslation('communities')
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { join } = useMembership(community)

  async function openComposer(): Promise<void> {
    const isMember = community.isJoined || (await join())
    if (isMember) navigation.navigate('ComposePost', { communityId: community.id })
  }

  return (
    <Pressable
      role="button"
      onPress={openComposer}
      className="flex-row items-center gap-3 active:opacity-70">
      <Avatar name={user.name} url={user.avatarUrl} size={40} />
      <View className="min-h-11 flex-1 justify-center rounded-full border border-border px-4 py-1.5">
        <AppText color="muted">
          {community.isJoined ? t('feed.prompt') : t('feed.joinPrompt')}
        </AppText>
      </View>
    </Pressable>
  )
}
