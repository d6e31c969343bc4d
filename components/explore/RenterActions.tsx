import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { BookViewingSheet } from '@/components/pipeline/BookViewingSheet'
import { useOpenConversation } from '@/hooks/chat/useOpenConversation'
import { useStartApplication } from '@/hooks/pipeline/useStartApplication'
import type { Schema } from '@/lib/api/types'

type RenterActionsProps = { property: Schema<'Property'> }

export function RenterActions({ property }: RenterActionsProps): ReactElement {
  const { t } = useTranslation('explore')
  const conversation = useOpenConversation()
  const startApplication = useStartApplication()
  const [isBooking, setIsBooking] = useState(false)
  const propertyId = property.id
  const canRent = property.status === 'published' && property.vacantFrom !== null

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={canRent ? 'secondary' : 'primary'}
        label={t('detail.ask')}
        isBusy={conversation.isPending}
        onPress={() => void conversation.run({ propertyId })}
        className="grow"
      />
      {canRent && (
        <>
          <Button
            variant="secondary"
            label={t('detail.bookViewing')}
            onPress={() => setIsBooking(true)}
            className="grow"
          />
          <Button
            label={t('detail.apply')}
            onPress={() => startApplication(propertyId)}
            className="grow"
          />
        </>
      )}
      {isBooking && (
        <BookViewingSheet propertyId={propertyId} onClose={() => setIsBooking(false)} />
      )}
    </View>
  )
}
