import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { InvitationEditor } from '@/components/leases/InvitationEditor'
import { InvitationListingPicker } from '@/components/leases/InvitationListingPicker'
import type { ScreenProps } from '@/lib/navigation/routes'

export function InviteTenantScreen({ route }: ScreenProps<'InviteTenant'>): ReactElement {
  const { t } = useTranslation('leases')
  const givenPropertyId = route.params?.propertyId
  const [propertyId, setPropertyId] = useState(givenPropertyId)
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('invite.title')} />
      {propertyId ? (
        <InvitationEditor
          propertyId={propertyId}
          onChangeListing={givenPropertyId ? undefined : () => setPropertyId(undefined)}
        />
      ) : (
        <InvitationListingPicker onSelect={setPropertyId} />
      )}
    </Screen>
  )
}
