import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common/Notice'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

type FlagNoticeProps = { conversation: Schema<'Conversation'> }

export function FlagNotice({ conversation }: FlagNoticeProps): ReactElement | null {
  const { t } = useTranslation('chat')
  const navigation = useAppNavigation()
  const { flag, workspaceId, property } = conversation
  const canEditFaqs = usePermission('manage', workspaceId ?? undefined)
  if (!flag || !workspaceId) return null

  const faqParams = { workspaceId, propertyId: property?.id, question: flag.question }
  const addFaq = {
    label: t('flag.addFaq'),
    onPress: () => navigation.navigate('FaqEditor', faqParams)
  }
  return (
    <View className="py-1">
      <Notice
        icon="flag"
        title={t('flag.title')}
        message={t(`flag.${flag.reason}`)}
        action={canEditFaqs ? addFaq : undefined}
      />
    </View>
  )
}
