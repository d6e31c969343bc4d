import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useStartApplication } from '@/hooks/pipeline/useStartApplication'
import type { Schema } from '@/lib/api/types'
import { canWithdraw } from '@/server/src/rules/pipeline'

type ApplicationFooterProps = { application: Schema<'Application'> }

export function ApplicationFooter({ application }: ApplicationFooterProps): ReactElement {
  const { t } = useTranslation('pipeline')
  const navigation = useAppNavigation()
  const openConversation = useOpenConversation()
  const startApplication = useStartApplication()
  const { id, propertyId, stage, lease, moveInDate } = application

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('message')}
        variant="secondary"
        className="grow"
        isBusy={openConversation.isPending}
        onPress={() => openConversation.run({ inquiryId: id })}
      />
      {lease && (
        <Button
          label={t(lease.isSigned ? 'viewLease' : 'application.signLease')}
          className="shrink grow-[2]"
          onPress={() => navigation.navigate('Lease', { leaseId: lease.id })}
        />
      )}
      {!lease && stage === 'declined' && (
        <Button
          label={t('application.keepLooking')}
          className="shrink grow-[2]"
          onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
        />
      )}
      {!lease && !moveInDate && canWithdraw(stage) && (
        <Button
          label={t('apply.title')}
          className="shrink grow-[2]"
          onPress={() => startApplication(propertyId)}
        />
      )}
    </View>
  )
}
