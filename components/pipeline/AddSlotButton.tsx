import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

type AddSlotButtonProps = { workspaceId: string; propertyId?: string }

export function AddSlotButton({
  workspaceId,
  propertyId
}: AddSlotButtonProps): ReactElement | null {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  if (!usePermission('handleInquiries', workspaceId)) return null
  return (
    <IconButton
      icon="add"
      label={t('slots.add')}
      variant="primary"
      onPress={() => navigation.navigate('NewViewingSlot', { propertyId })}
    />
  )
}
