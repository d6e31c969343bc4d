import type { ReactElement } from 'react'

import { View } from 'react-native'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Photo } from '@/components/common/Photo'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useProgressText } from '@/hooks/pipeline/useProgressText'
import type { Schema } from '@/lib/api/types'
import { isOpenStage } from '@/server/src/rules/pipeline'

import { StageBadge } from './StageBadge'
import { StageProgress } from './StageProgress'

type ApplicationCardViewProps = { application: Schema<'ApplicationCard'> }

export function ApplicationCardView({ application }: ApplicationCardViewProps): ReactElement {
  const navigation = useAppNavigation()
  const progressText = useProgressText(application)
  const { id, property, stage, isWithdrawn } = application
  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Application', { inquiryId: id })}>
      <View className="flex-row items-center gap-3">
        <Photo url={property.photoUrl} className="h-[68px] w-[68px] rounded-control" />
        <View className="flex-1 items-start gap-0.5">
          <StageBadge stage={stage} isWithdrawn={isWithdrawn} />
          <AppText variant="bodyBold" numberOfLines={2}>
            {property.title}
          </AppText>
          <AppText variant="detail" color="muted">
            {progressText}
          </AppText>
        </View>
      </View>
      {isOpenStage(stage) && (
        <View aria-hidden>
          <StageProgress stage={stage} />
        </View>
      )}
    </Card>
  )
}
