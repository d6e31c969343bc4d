import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { confirmAction, showActionMenu, showSuccessToast, type MenuAction } from '@/lib/feedback'
import { discardStoredDraft, getDraftKey } from '@/lib/listings/drafts'

type Listing = Pick<Schema<'Property'>, 'id' | 'title' | 'status'>

type ListingActions = {
  publish: (propertyId: string) => Promise<unknown>
  /** Publish, Pause or Resume; false while the listing is in review. */
  getStatusAction: (listing: Listing) => MenuAction | false
  isChangingStatus: boolean
  openMenu: (listing: Listing) => void
}

export function useListingActions(onDeleted?: () => void): ListingActions {
  const { t } = useTranslation(['listings', 'common'])
  const navigation = useAppNavigation()
  const { files } = useDevice()

  const publish = useApiWrite('post', '/properties/{id}/publish', {
    onSuccess: ({ status }) =>
      showSuccessToast(t(status === 'review' ? 'toasts.sentForReview' : 'toasts.resumed'))
  })
  const pause = useApiWrite('post', '/properties/{id}/pause', {
    successMessage: t('toasts.paused')
  })
  const duplicate = useApiWrite('post', '/properties/{id}/duplicate', {
    successMessage: t('toasts.duplicated'),
    onSuccess: ({ id }) => navigation.navigate('ListingEditor', { propertyId: id })
  })
  const deleteDraft = useApiWrite('delete', '/properties/{id}', {
    successMessage: t('toasts.deleted'),
    onSuccess: (_, { params }) => {
      discardStoredDraft(files, getDraftKey(params.id))
      onDeleted?.()
    }
  })

  function getStatusAction({ id, status }: Listing): MenuAction | false {
    const request = { params: { id } }
    const onPress = () => (status === 'published' ? pause : publish).run(request)
    switch (status) {
      case 'draft':
        return { label: t('actions.publish'), icon: 'paper-plane-outline', onPress }
      case 'published':
        return { label: t('actions.pause'), icon: 'pause-outline', onPress }
      case 'paused':
        return { label: t('actions.resume'), icon: 'play-outline', onPress }
      case 'review':
        return false
    }
  }

  async function confirmDeletion(id: string, title: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteDraft.title'),
      message: t('deleteDraft.message', { title }),
      confirmLabel: t('actions.delete'),
      isDestructive: true
    })
    if (isConfirmed) await deleteDraft.run({ params: { id } })
  }

  function openMenu(listing: Listing): void {
    const { id, status } = listing
    const title = listing.title || t('untitled')
    showActionMenu(title, [
      {
        label: t('common:actions.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('ListingEditor', { propertyId: id })
      },
      getStatusAction(listing),
      {
        label: t('actions.duplicate'),
        icon: 'copy-outline',
        onPress: () => duplicate.run({ params: { id } })
      },
      status === 'draft' && {
        label: t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(id, title)
      }
    ])
  }

  return {
    publish: (id) => publish.run({ params: { id } }),
    getStatusAction,
    isChangingStatus: publish.isPending || pause.isPending,
    openMenu
  }
}
