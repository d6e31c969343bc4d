import type { ReactElement } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { CommunityFeed } from '@/components/communities/CommunityFeed'
import { CommunityHeader } from '@/components/communities/CommunityHeader'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { ScreenProps } from '@/lib/navigation/routes'

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactElement {
  const community = useApiQuery('/communities/{id}', { params: { id: route.params.communityId } })

  if (!community.data) {
    return (
      <Screen>
        <ScreenHeader />
        <QueryView query={community} skeleton="photos">
          {() => null}
        </QueryView>
      </Screen>
    )
  }
  return (
    <View className="flex-1 bg-white">
      <CommunityHeader community={community.data} />
      <CommunityFeed community={community.data} />
    </View>
  )
}
