import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { Section } from '@/components/common/Section'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { AnswersCard, getAnswers } from '@/components/pipeline/AnswersCard'
import { ApplicationFooter } from '@/components/pipeline/ApplicationFooter'
import { ApplicationIdNotice } from '@/components/pipeline/ApplicationIdNotice'
import { BookedViewingCard } from '@/components/pipeline/BookedViewingCard'
import { BookViewingSheet } from '@/components/pipeline/BookViewingSheet'
import { StageTimeline } from '@/components/pipeline/StageTimeline'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useApiWrite } from '@/hooks/common/useWrite'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import { confirmAction } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'
import { canWithdraw } from '@/server/src/rules/pipeline'

export function ApplicationScreen({ navigation, route }: ScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const params = { id: route.params.inquiryId }
  const query = useApiQuery('/applications/{id}', { params })
  useClearNotifications(`/applications/${params.id}`)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const withdraw = useApiWrite('post', '/applications/{id}/withdrawal', {
    successMessage: t('application.withdrawDone')
  })

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('application.withdrawTitle'),
      message: t('application.withdrawMessage'),
      confirmLabel: t('application.withdraw'),
      isDestructive: true
    })
    if (isConfirmed) await withdraw.run({ params })
  }

  return (
    <Screen>
      <ScreenHeader title={t('application.title')} />
      <QueryView query={query} skeleton="record">
        {(application) => {
          const { propertyId, stage, bookingId, viewingAt } = application
          const answers = getAnswers(application)
          const editAction = answers && {
            label: t('common:actions.edit'),
            onPress: () => navigation.navigate('Apply', { propertyId, answers })
          }
          return (
            <ScreenBody
              onRefresh={query.refetch}
              footer={<ApplicationFooter application={application} />}>
              <PropertySummaryRow
                property={application.property}
                onPress={() => navigation.navigate('ListingDetail', { propertyId })}
              />
              {stage === 'applied' && <ApplicationIdNotice />}
              {bookingId && viewingAt ? (
                <BookedViewingCard
                  bookingId={bookingId}
                  startsAt={viewingAt}
                  address={application.address}
                  onReschedule={() => setIsPickerOpen(true)}
                />
              ) : null}
              <Section title={t('application.progress')}>
                <StageTimeline application={application} />
              </Section>
              {answers && (
                <Section
                  title={t('answers.title')}
                  action={stage === 'applied' ? editAction : undefined}>
                  <AnswersCard answers={answers} />
                </Section>
              )}
              {canWithdraw(stage) && !bookingId && (
                <Button
                  label={t('booking.title')}
                  icon="calendar-outline"
                  variant="secondary"
                  onPress={() => setIsPickerOpen(true)}
                />
              )}
              {canWithdraw(stage) && (
                <Button
                  label={t('application.withdraw')}
                  variant="dangerSoft"
                  isBusy={withdraw.isPending}
                  onPress={confirmWithdrawal}
                />
              )}
              {isPickerOpen && (
                <BookViewingSheet propertyId={propertyId} onClose={() => setIsPickerOpen(false)} />
              )}
            </ScreenBody>
          )
        }}
      </QueryView>
    </Screen>
  )
}
