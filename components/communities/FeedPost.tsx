import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { VerifiedName } from '@/components/roommates/VerifiedName'
import { usePostMenu } from '@/hooks/communities/usePostMenu'
import type { Schema } from '@/lib/api/types'
import { formatTimeAgo } from '@/lib/dates'
import { joinDetails } from '@/lib/text'

import { SharedListing } from './SharedListing'

type FeedPostProps = { post: Schema<'FeedPost'> }

export const FeedPost = memo(function FeedPost({ post }: FeedPostProps): ReactElement {
  const { t } = useTranslation('communities')
  const showMenu = usePostMenu(post)
  const { author } = post
  return (
    <View className="gap-2 border-b border-border pb-4 pt-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={author.name} url={author.avatarUrl} size={40} />
        <View className="flex-1">
          <VerifiedName name={author.name} isVerified={author.isIdVerified} variant="bodyBold" />
          <AppText variant="detail" color="muted">
            {joinDetails([
              t(post.isByLandlord ? 'post.landlord' : 'post.renter'),
              formatTimeAgo(post.createdAt)
            ])}
          </AppText>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          color="muted"
          label={t('post.options', { name: author.name })}
          className="-mr-2.5"
          onPress={showMenu}
        />
      </View>
      <AppText>{post.body}</AppText>
      {post.property && <SharedListing property={post.property} />}
    </View>
  )
})
