import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { PageHeading } from '@/components/common/PageHeading'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { DecisionButtons } from '@/components/verification/DecisionButtons'
import { IdPhotoPreview } from '@/components/verification/IdPhotoPreview'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useDecisionFeedback } from '@/hooks/verification/useDecisionFeedback'
import type { ScreenProps } from '@/lib/navigation/routes'

const COMMON_REASONS = ['blurry', 'name', 'face'] as const

export function IdReviewScreen({ route }: ScreenProps<'IdReview'>): ReactElement {
  const { t } = useTranslation('verification')
  const { id, userName, frontUrl, selfieUrl } = route.params.submission
  const feedback = useDecisionFeedback(t('queue.approved'), t('queue.rejected'))
  const decide = useApiWrite('post', '/moderation/id-submissions/{id}/decision', feedback)

  return (
    <Screen>
      <ScreenHeader title={t('queue.reviewTitle')} />
      <ScreenBody
        footer={
          <DecisionButtons
            commonReasons={COMMON_REASONS.map((reason) => t(`queue.reasons.${reason}`))}
            isPending={decide.isPending}
            onDecide={(body) => decide.run({ params: { id }, body })}
          />
        }>
        <PageHeading title={userName} subtitle={t('queue.instructions')} />
        <IdPhotoPreview kind="front" url={frontUrl} />
        <IdPhotoPreview kind="selfie" url={selfieUrl} />
      </ScreenBody>
    </Screen>
  )
}
