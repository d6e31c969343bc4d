import type { ReactElement } from 'react'

import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import type { Schema } from '@/lib/api/types'
import { formatPersonName } from '@/lib/text'

import { IdStatusBadge } from './IdStatusBadge'
import { StageBadge } from './StageBadge'
import { StageProgress } from './StageProgress'

type ApplicantSummaryProps = { inquiry: Schema<'Inquiry'> }

export function ApplicantSummary({ inquiry }: ApplicantSummaryProps): ReactElement {
  const { renter, stage, isWithdrawn, idStatus } = inquiry
  const name = formatPersonName(renter.name)
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={renter.name} url={renter.avatarUrl} size={64} />
        <View className="flex-1 gap-1.5">
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <View className="flex-row flex-wrap gap-1.5">
            <StageBadge stage={stage} isWithdrawn={isWithdrawn} />
            <IdStatusBadge idStatus={idStatus} />
          </View>
        </View>
      </View>
      <StageProgress stage={stage} />
    </View>
  )
}
