import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { ApplicationCardView } from '@/components/pipeline/ApplicationCardView'
import { useApplications } from '@/hooks/pipeline/useApplications'
import type { ScreenProps } from '@/lib/navigation/routes'

const SEGMENTS = ['open', 'closed'] as const

export function ApplicationsScreen({
  navigation,
  route
}: ScreenProps<'Applications'>): ReactElement {
  const { t } = useTranslation('pipeline')
  const [isOpen, setIsOpen] = useState(route.params.isOpen)
  const query = useApplications(isOpen)
  return (
    <Screen>
      <ScreenHeader title={t('applications.title')} />
      <SegmentedControl
        className="mx-5 mb-1"
        options={SEGMENTS.map((value) => ({ value, label: t(`applications.${value}`) }))}
        value={isOpen ? 'open' : 'closed'}
        onChange={(segment) => setIsOpen(segment === 'open')}
      />
      <QueryList
        query={query}
        skeleton="cards"
        gap={12}
        getKey={({ id }) => id}
        renderItem={(application) => <ApplicationCardView application={application} />}
        empty={{
          icon: 'document-text-outline',
          title: t('applications.emptyTitle'),
          message: t('applications.emptyMessage'),
          action: {
            label: t('applications.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' })
          }
        }}
      />
    </Screen>
  )
}
