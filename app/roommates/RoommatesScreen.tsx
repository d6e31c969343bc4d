import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { TabHeader } from '@/components/common/TabHeader'
import { MatchingIntro } from '@/components/roommates/MatchingIntro'
import { MatchList } from '@/components/roommates/MatchList'
import { RequestList } from '@/components/roommates/RequestList'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { joinDetails } from '@/lib/text'

export function RoommatesScreen(): ReactElement {
  const { t } = useTranslation('roommates')
  const navigation = useAppNavigation()
  const [section, setSection] = useState<'matches' | 'requests'>('matches')
  const ownProfile = useApiQuery('/me/lifestyle-profile', {})
  const { profile, receivedRequestCount = 0 } = ownProfile.data ?? {}
  const requestsLabel = joinDetails([
    t('requests.title'),
    receivedRequestCount > 0 && String(receivedRequestCount)
  ])

  return (
    <Screen>
      <TabHeader title={t('tabs.Roommates', { ns: 'common' })}>
        {profile && (
          <IconButton
            icon="create-outline"
            label={t('editProfile')}
            onPress={() => navigation.navigate('LifestyleEditor')}
          />
        )}
      </TabHeader>
      {profile ? (
        <>
          <SegmentedControl
            options={[
              { value: 'matches', label: t('matches.title') },
              { value: 'requests', label: requestsLabel }
            ]}
            value={section}
            onChange={setSection}
            className="mx-5 mb-2"
          />
          {section === 'matches' ? (
            <MatchList profile={profile} />
          ) : (
            <RequestList onShowMatches={() => setSection('matches')} />
          )}
        </>
      ) : (
        <QueryView query={ownProfile} skeleton="cards">
          {() => <MatchingIntro />}
        </QueryView>
      )}
    </Screen>
  )
}
