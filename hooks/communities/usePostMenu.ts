import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useBlockUser } from '@/hooks/safety/useBlockUser'
import type { Schema } from '@/lib/api/types'
import { confirmAction, showActionMenu } from '@/lib/feedback'

/** Returns a function that offers Delete to the post's author, and Report and Block to others. */
export function usePostMenu({ id, author }: Schema<'FeedPost'>): () => void {
  const { t } = useTranslation(['communities', 'safety'])
  const navigation = useAppNavigation()
  const isOwnPost = useCurrentUser().id === author.id
  const blockUser = useBlockUser()
  const deletePost = useApiWrite('delete', '/posts/{id}', {
    successMessage: t('post.deleted'),
    invalidates: ['/communities/{id}/feed']
  })

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('post.delete'),
      isDestructive: true
    })
    if (isConfirmed) await deletePost.run({ params: { id } })
  }

  return () =>
    showActionMenu(isOwnPost ? t('post.own') : t('post.by', { name: author.name }), [
      isOwnPost && {
        label: t('post.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDeletion
      },
      !isOwnPost && {
        label: t('safety:report.titles.post'),
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Report', { subjectType: 'post', subjectId: id })
      },
      !isOwnPost && {
        label: t('safety:block.action', { name: author.name }),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => blockUser(author)
      }
    ])
}
