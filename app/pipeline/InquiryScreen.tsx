import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { Section } from '@/components/common/Section'
import { AnswersCard, getAnswers } from '@/components/pipeline/AnswersCard'
import { ApplicantSummary } from '@/components/pipeline/ApplicantSummary'
import { InquiryFooter } from '@/components/pipeline/InquiryFooter'
import { InquiryHistory } from '@/components/pipeline/InquiryHistory'
import { InquiryLinks } from '@/components/pipeline/InquiryLinks'
import { InquiryNotes } from '@/components/pipeline/InquiryNotes'
import { InquiryNotice } from '@/components/pipeline/InquiryNotice'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import { useInquiryMoves } from '@/hooks/pipeline/useInquiryMoves'
import type { Schema } from '@/lib/api/types'
import { showActionMenu } from '@/lib/feedback'
import type { ScreenProps } from '@/lib/navigation/routes'
import { formatPersonName } from '@/lib/text'
import { isOpenStage } from '@/server/src/rules/pipeline'
import { hasPermission } from '@/server/src/rules/workspaces'

export function InquiryScreen({ navigation, route }: ScreenProps<'Inquiry'>): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const { inquiryId } = route.params
  const query = useApiQuery('/inquiries/{id}', { params: { id: inquiryId } })
  useClearNotifications(`/inquiries/${inquiryId}`)
  const { moveCard, listMoveActions, isPending } = useInquiryMoves()
  const { workspaces } = useCurrentUser()
  const role = workspaces.find(({ id }) => id === query.data?.workspaceId)?.role ?? 'viewer'
  const canWrite = hasPermission(role, 'handleInquiries')

  function showMenu(inquiry: Schema<'Inquiry'>): void {
    showActionMenu(formatPersonName(inquiry.renter.name), [
      ...(canWrite ? listMoveActions(inquiry, role) : []),
      {
        label: t('inquiry.report'),
        icon: 'flag-outline',
        onPress: () =>
          navigation.navigate('Report', { subjectType: 'user', subjectId: inquiry.renterId })
      }
    ])
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('inquiry.title')}
        trailing={
          query.data && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common:actions.more')}
              onPress={() => showMenu(query.data)}
            />
          )
        }
      />
      <QueryView query={query} skeleton="record">
        {(inquiry) => {
          const answers = getAnswers(inquiry)
          return (
            <ScreenBody
              onRefresh={query.refetch}
              footer={
                <InquiryFooter
                  inquiry={inquiry}
                  role={role}
                  isMoving={isPending}
                  onMove={(stage) => moveCard(inquiry, stage)}
                />
              }>
              <ApplicantSummary inquiry={inquiry} />
              <InquiryNotice inquiry={inquiry} role={role} />
              <InquiryLinks inquiry={inquiry} role={role} />
              {answers && (
                <Section title={t('answers.title')}>
                  <AnswersCard answers={answers} />
                </Section>
              )}
              <InquiryNotes inquiry={inquiry} isEditable={canWrite} />
              <InquiryHistory inquiry={inquiry} />
              {canWrite && isOpenStage(inquiry.stage) && (
                <Button
                  label={t('move.decline')}
                  variant="dangerSoft"
                  onPress={() => moveCard(inquiry, 'declined')}
                />
              )}
            </ScreenBody>
          )
        }}
      </QueryView>
    </Screen>
  )
}
