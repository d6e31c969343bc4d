import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { InvitationOffer } from '@/components/leases/InvitationOffer'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import type { ScreenProps } from '@/lib/navigation/routes'

const OUTCOME_ICONS = {
  accepted: 'checkmark',
  used: 'checkmark-done',
  expired: 'time-outline',
  revoked: 'close',
  unknown: 'link-outline'
} as const

export function TenantInvitationScreen({
  navigation,
  route
}: ScreenProps<'TenantInvitation'>): ReactElement {
  const { t } = useTranslation(['leases', 'common'])
  const { token } = route.params
  const query = useApiQuery(
    '/tenant-invitations/{token}',
    { params: { token } },
    { isPersisted: false }
  )

  function getOutcome(outcome: keyof typeof OUTCOME_ICONS, leaseId?: string): EmptyStateProps {
    return {
      icon: OUTCOME_ICONS[outcome],
      title: t(`offer.${outcome}.title`),
      message: t(`offer.${outcome}.message`),
      action: leaseId
        ? { label: t('rentals.viewLease'), onPress: () => navigation.replace('Lease', { leaseId }) }
        : { label: t('common:actions.close'), onPress: navigation.goBack }
    }
  }

  function renderPreview({ status, offer, leaseId }: Schema<'TenantInvitationPreview'>) {
    if (status === 'pending') return offer && <InvitationOffer token={token} offer={offer} />
    return (
      <ScreenBody>
        <EmptyState {...(leaseId ? getOutcome('accepted', leaseId) : getOutcome(status))} />
      </ScreenBody>
    )
  }

  return (
    <Screen>
      <ScreenHeader title={t('offer.title')} />
      <QueryView query={query} unavailable={getOutcome('unknown')}>
        {renderPreview}
      </QueryView>
    </Screen>
  )
}
