import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { PageHeading } from '@/components/common/PageHeading'
import { Photo } from '@/components/common/Photo'
import { ScreenBody } from '@/components/common/ScreenBody'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { useSessionStore } from '@/lib/stores/session'
import { joinDetails } from '@/lib/text'

import { LeaseTermsCard } from './LeaseTermsCard'

type InvitationOfferProps = {
  token: string
  offer: NonNullable<Schema<'TenantInvitationPreview'>['offer']>
}

export function InvitationOffer({ token, offer }: InvitationOfferProps): ReactElement {
  const { t } = useTranslation(['leases', 'listings'])
  const navigation = useAppNavigation()
  const { name } = useCurrentUser()
  const [isFull, setIsFull] = useState(false)
  const { property, unitLabel, workspaceName } = offer
  const acceptance = useApiWrite('post', '/tenant-invitations/accept', {
    onSuccess: ({ id }) => {
      useSessionStore.setState({ preferredMode: 'renting' })
      navigation.replace('Lease', { leaseId: id })
    },
    onError: ({ code }) => {
      setIsFull(code === 'lease_no_vacancy')
      return code === 'lease_no_vacancy'
    }
  })
  const footer = (
    <>
      {isFull && <Notice tone="danger" icon="alert-circle" message={t('offer.full')} />}
      <Button
        label={t('offer.accept')}
        isBusy={acceptance.isPending}
        onPress={() => void acceptance.run({ body: { token } })}
      />
    </>
  )

  return (
    <ScreenBody footer={footer}>
      {property.photoUrl && (
        <Photo url={property.photoUrl} className="aspect-[2/1] w-full rounded-photo" />
      )}
      <PageHeading
        title={property.title || t('listings:untitled')}
        subtitle={joinDetails([unitLabel, t('offer.invitedBy', { name: workspaceName })])}
      />
      <LeaseTermsCard terms={offer} />
      <AppText variant="detail" color="muted">
        {t('offer.note', { name })}
      </AppText>
    </ScreenBody>
  )
}
