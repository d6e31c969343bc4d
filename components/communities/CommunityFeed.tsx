import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { QueryList } from '@/components/common/QueryList'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import { FEED_FILTERS, type FeedFilter } from '@/server/src/rules/communities'

import { ComposePrompt } from './ComposePrompt'
import { FeedListing } from './FeedListing'
import { FeedPost } from './FeedPost'

type CommunityFeedProps = { community: Schema<'Community'> }

export function CommunityFeed({ community }: CommunityFeedProps): ReactElement {
  const { t } = useTranslation('communities')
  const [filter, setFilter] = useState<FeedFilter>('all')
  const feed = useApiList(
    '/communities/{id}/feed',
    { params: { id: community.id }, query: { filter } },
    { keepsPreviousData: true }
  )
  const emptyName = filter === 'listings' ? 'listings' : 'posts'

  const header = (
    <View className="gap-3 pb-1">
      {community.description ? (
        <AppText variant="detail" color="muted">
          {community.description}
        </AppText>
      ) : null}
      <ComposePrompt community={community} />
      <SegmentedControl
        options={FEED_FILTERS.map((value) => ({ value, label: t(`feed.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  )

  return (
    <>
      {/* Without data there is no list, and the filter must stay in reach. */}
      {feed.data === undefined && <View className="px-5 py-2">{header}</View>}
      <QueryList
        query={feed}
        getKey={({ id }) => id}
        skeleton="photos"
        header={header}
        renderItem={(item) =>
          item.kind === 'post' ? (
            <FeedPost post={item} />
          ) : (
            <FeedListing listing={item} cityName={community.cityName} />
          )
        }
        empty={{
          icon: filter === 'listings' ? 'bed-outline' : 'chatbubbles-outline',
          title: t(`feed.empty.${emptyName}.title`),
          message: t(`feed.empty.${emptyName}.message`, { city: community.cityName })
        }}
      />
    </>
  )
}
