import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useApplications } from '@/hooks/pipeline/useApplications'

import { ApplicationCardView } from './ApplicationCardView'

const MAX_CARD_COUNT = 3

/** The renter's open applications, for My Rentals. Renders nothing for a renter who never had one. */
export function MyInquiriesSection(): ReactElement | null {
  const { t } = useTranslation(['pipeline', 'common'])
  const navigation = useAppNavigation()
  const openApplications = useApplications(true).items
  const closedApplications = useApplications(false).items

  if (openApplications.length > 0) {
    return (
      <Section
        title={t('applications.sectionTitle')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('Applications', { isOpen: true })
        }}>
        {openApplications.slice(0, MAX_CARD_COUNT).map((application) => (
          <ApplicationCardView key={application.id} application={application} />
        ))}
      </Section>
    )
  }
  if (closedApplications.length === 0) return null
  return (
    <ListRow
      icon="document-text-outline"
      title={t('applications.pastRow')}
      onPress={() => navigation.navigate('Applications', { isOpen: false })}
    />
  )
}
