import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import type { StatusBadge } from '@/lib/billing/format'
import { formatPesos } from '@/server/src/rules/money'

type AmountColumnProps = { amountPhp: number; badge?: StatusBadge }

export function AmountColumn({ amountPhp, badge }: AmountColumnProps): ReactElement {
  return (
    <View className="max-w-[48%] items-end gap-0.5">
      <AppText weight="extrabold">{formatPesos(amountPhp)}</AppText>
      {badge && <Badge {...badge} />}
    </View>
  )
}
