import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import type { RetryableQuery } from '@/components/common/RetryBanner'

type SectionPlaceholderProps = { query: RetryableQuery }

/** Stands in for a section of another screen while its first load is running or has failed. */
export function SectionPlaceholder({ query }: SectionPlaceholderProps): ReactElement {
  const { t } = useTranslation(['billing', 'common'])
  if (!query.error) return <View aria-hidden className="h-32 rounded-card bg-surface" />
  return (
    <Notice
      icon="warning-outline"
      message={t('sectionFailed')}
      action={{ label: t('common:actions.retry'), onPress: query.refetch }}
    />
  )
}
