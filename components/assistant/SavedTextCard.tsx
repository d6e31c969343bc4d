import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'

type SavedTextCardProps = {
  title: string
  body: string
  badgeLabel?: string
  /** Omitted for a role that cannot edit, which then sees the whole body. */
  onEdit?: () => void
}

/** An FAQ or a quick reply in its list. */
export function SavedTextCard({
  title,
  body,
  badgeLabel,
  onEdit
}: SavedTextCardProps): ReactElement {
  return (
    <Card onPress={onEdit} className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="detail" color="muted" numberOfLines={onEdit && 3}>
          {body}
        </AppText>
        {badgeLabel ? (
          <View className="mt-1 flex-row">
            <Badge label={badgeLabel} icon="business-outline" />
          </View>
        ) : null}
      </View>
      {onEdit && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  )
}
