import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { Sheet } from '@/components/common/Sheet'
import type { Schema } from '@/lib/api/types'
import { formatPersonName, joinDetails } from '@/lib/text'

import { AmountColumn } from './AmountColumn'
import { UtilityCalculation } from './UtilityCalculation'

type UtilityReviewSheetProps = {
  split: Schema<'UtilitySplit'>
  isSending: boolean
  onSend: () => void
  onClose: () => void
}

export function UtilityReviewSheet({
  split,
  isSending,
  onSend,
  onClose
}: UtilityReviewSheetProps): ReactElement {
  const { t } = useTranslation('billing')
  const count = split.shares.filter(({ amountPhp }) => amountPhp > 0).length
  return (
    <Sheet
      title={t(`utility.names.${split.utility}`)}
      onClose={onClose}
      footer={<Button label={t('utility.send', { count })} isBusy={isSending} onPress={onSend} />}>
      <UtilityCalculation calculation={split} />
      <View>
        {split.shares.map(({ leaseId, tenantName, unitLabel, dayCount, amountPhp }) => (
          <ListRow
            key={leaseId}
            title={formatPersonName(tenantName)}
            subtitle={joinDetails([unitLabel, t('utility.days', { count: dayCount })])}
            leading={<Avatar name={tenantName} />}
            trailing={<AmountColumn amountPhp={amountPhp} />}
          />
        ))}
        {split.externalOccupantCount > 0 && (
          <ListRow
            icon="people-outline"
            title={t('utility.external', { count: split.externalOccupantCount })}
            subtitle={t('utility.notBilled')}
            trailing={<AmountColumn amountPhp={split.externalAmountPhp} />}
          />
        )}
      </View>
    </Sheet>
  )
}
