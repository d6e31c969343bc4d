import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useBlockUser } from '@/hooks/safety/useBlockUser'

type BlockOwnerButtonProps = { propertyId: string }

export function BlockOwnerButton({ propertyId }: BlockOwnerButtonProps): ReactElement | null {
  const { t } = useTranslation('safety')
  const owner = useApiQuery('/properties/{id}', { params: { id: propertyId } }).data?.owner
  const blockUser = useBlockUser()
  if (!owner?.name) return null
  return (
    <Button
      label={t('block.action', { name: owner.name })}
      icon="ban-outline"
      variant="dangerSoft"
      onPress={() => blockUser(owner)}
    />
  )
}
