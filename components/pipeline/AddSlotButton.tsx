import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { usePermission } from '@/hooks/account/useCurrentUser'

type AddSlotButtonProps = { workspaceId: string; onPress: () => void }

export function AddSlotButton({ workspaceId, onPress }: AddSlotButtonProps): ReactElement | null {
  const { t } = useTranslation('pipeline')
  if (!usePermission('handleInquiries', workspaceId)) return null
  return <IconButton icon="add" label={t('slots.add')} variant="primary" onPress={onPress} />
}
