import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { ListRow, type ListRowProps } from '@/components/common/ListRow'

type ModerationTaskCardProps = ListRowProps & {
  /** The loaded pages of the task's queue. */
  queue?: { items: unknown[]; hasNextPage: boolean }
}

export function ModerationTaskCard({ queue, ...row }: ModerationTaskCardProps): ReactElement {
  const { t } = useTranslation('account')
  const itemCount = queue?.items.length ?? 0
  const size = `${itemCount}${queue?.hasNextPage ? '+' : ''}`
  return (
    <Card className="py-2">
      <ListRow
        {...row}
        trailing={
          itemCount > 0 ? (
            <View role="img" aria-label={t('moderation.waiting', { size })}>
              <Badge label={size} tone="warning" />
            </View>
          ) : null
        }
      />
    </Card>
  )
}
