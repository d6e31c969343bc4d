import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { floatingShadow } from '@/constants/theme'
import { useNoResults } from '@/hooks/explore/useNoResults'
import type { ApiResponse } from '@/lib/api/types'

type MapResultNoticeProps = { query: UseQueryResult<ApiResponse<'get', '/properties/markers'>> }

/** Says when the map has no matches, or more than it shows. */
export function MapResultNotice({ query }: MapResultNoticeProps): ReactElement | null {
  const { t } = useTranslation('explore')
  const { title, message, action } = useNoResults(query.refetch)
  if (query.data?.isTruncated) {
    return (
      <View role="status" className="mx-5 my-3 rounded-control" style={floatingShadow}>
        <Notice message={t('map.truncated', { total: query.data.items.length })} />
      </View>
    )
  }
  if (query.data?.items.length !== 0) return null
  return (
    <View role="status" className="mx-5 my-3 rounded-card bg-white p-4" style={floatingShadow}>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="detail" color="muted">
        {message}
      </AppText>
      <Button {...action} size="small" variant="secondary" className="mt-3" />
    </View>
  )
}
