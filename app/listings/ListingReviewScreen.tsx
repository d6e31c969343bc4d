import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingDetails } from '@/components/explore/ListingDetails'
import { PhotoPager } from '@/components/explore/PhotoPager'
import { DecisionButtons } from '@/components/verification/DecisionButtons'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useDecisionFeedback } from '@/hooks/verification/useDecisionFeedback'
import type { ScreenProps } from '@/lib/navigation/routes'

const COMMON_REASONS = ['photos', 'location', 'duplicate'] as const

export function ListingReviewScreen({
  navigation,
  route
}: ScreenProps<'ListingReview'>): ReactElement {
  const { t } = useTranslation('listings')
  const params = { id: route.params.propertyId }
  const query = useApiQuery('/properties/{id}', { params }, { isPersisted: false })
  const feedback = useDecisionFeedback(t('queue.approved'), t('queue.rejected'))
  const decide = useApiWrite('post', '/moderation/properties/{id}/decision', feedback)

  return (
    <Screen>
      <ScreenHeader title={t('queue.reviewTitle')} />
      <QueryView query={query}>
        {(property) => (
          <ScreenBody
            footer={
              <DecisionButtons
                commonReasons={COMMON_REASONS.map((reason) => t(`queue.reasons.${reason}`))}
                isPending={decide.isPending}
                onDecide={(decision) =>
                  decide.run({ params, body: { ...decision, updatedAt: property.updatedAt } })
                }
              />
            }>
            <PhotoPager
              urls={property.photos}
              contentFit="contain"
              className="aspect-[4/3] rounded-photo bg-surface"
              onPressPhoto={(initialIndex) =>
                navigation.navigate('Gallery', { urls: property.photos, initialIndex })
              }
            />
            <ListingDetails property={property} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  )
}
