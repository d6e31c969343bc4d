import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useMembership } from '@/hooks/communities/useMembership'
import type { Schema } from '@/lib/api/types'

type JoinButtonProps = { community: Schema<'Community'>; joinedVariant: 'secondary' | 'white' }

export function JoinButton({ community, joinedVariant }: JoinButtonProps): ReactElement {
  const { t } = useTranslation('communities')
  const { join, leave, isPending } = useMembership(community)
  const { isJoined } = community
  return (
    <Button
      label={isJoined ? t('joined') : t('join')}
      icon={isJoined ? 'checkmark' : undefined}
      variant={isJoined ? joinedVariant : 'primary'}
      size="small"
      className="min-w-[68px]"
      isBusy={isPending}
      onPress={isJoined ? leave : join}
    />
  )
}
