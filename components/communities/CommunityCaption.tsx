import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import type { Schema } from '@/lib/api/types'

type CommunityCaptionProps = { community: Schema<'Community'> }

export function CommunityCaption({ community }: CommunityCaptionProps): ReactElement {
  const { t } = useTranslation('communities')
  return (
    <AppText variant="detail" color="muted">
      {community.cityName} · {t('memberCount', { count: community.memberCount })}
    </AppText>
  )
}
