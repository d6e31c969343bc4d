import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { ListRow } from '@/components/common/ListRow'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useMemberMenu } from '@/hooks/workspace/useMemberMenu'
import type { Schema } from '@/lib/api/types'
import { formatPersonName, joinDetails } from '@/lib/text'

type MemberRowProps = { member: Schema<'Member'> }

export function MemberRow({ member }: MemberRowProps): ReactElement {
  const { t } = useTranslation('workspace')
  const canManage = usePermission('manage')
  const openMenu = useMemberMenu()
  const { user, role, isOwner, isInactive, openInquiryCount } = member
  const name = formatPersonName(user.name)
  const hasInquiries = role === 'agent' || openInquiryCount > 0

  return (
    <ListRow
      leading={<Avatar name={name} url={user.avatarUrl} />}
      title={name}
      subtitle={joinDetails([
        t(`roles.${role}.name`),
        isInactive ? t('inactive') : hasInquiries && t('openInquiries', { count: openInquiryCount })
      ])}
      trailing={isOwner ? <Badge label={t('owner')} /> : undefined}
      onPress={canManage && !isOwner ? () => openMenu(member) : undefined}
    />
  )
}
