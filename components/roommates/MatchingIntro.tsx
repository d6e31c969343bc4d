import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { Notice } from '@/components/common/Notice'
import { ScreenBody } from '@/components/common/ScreenBody'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'

export function MatchingIntro(): ReactElement {
  const { t } = useTranslation('roommates')
  const navigation = useAppNavigation()
  return (
    <ScreenBody>
      <EmptyState
        icon="people"
        title={t('intro.title')}
        message={t('intro.message')}
        action={{ label: t('intro.start'), onPress: () => navigation.navigate('LifestyleEditor') }}
      />
      <Notice tone="neutral" icon="lock-closed-outline" message={t('intro.privacy')} />
    </ScreenBody>
  )
}
