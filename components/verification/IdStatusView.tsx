import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { IconTile } from '@/components/common/IconTile'
import { Notice } from '@/components/common/Notice'
import { ScreenBody } from '@/components/common/ScreenBody'
import { invalidateQueries } from '@/lib/api/queryClient'

import { BadgePreview } from './BadgePreview'

const APPEARANCE_BY_STATUS = {
  pending: { icon: 'time', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'alert-circle', tone: 'danger' }
} as const

type IdStatusViewProps = {
  status: keyof typeof APPEARANCE_BY_STATUS
  rejectReason: string | null
  onResubmit: () => void
  onDone: () => void
}

export function IdStatusView({
  status,
  rejectReason,
  onResubmit,
  onDone
}: IdStatusViewProps): ReactElement {
  const { t } = useTranslation(['verification', 'common'])
  const footer =
    status === 'rejected' ? (
      <Button label={t('status.tryAgain')} icon="camera-outline" onPress={onResubmit} />
    ) : (
      <>
        <Button label={t('common:actions.done')} onPress={onDone} />
        {status === 'pending' && (
          <Button label={t('status.replace')} variant="text" onPress={onResubmit} />
        )}
      </>
    )

  return (
    <ScreenBody footer={footer} onRefresh={() => invalidateQueries(['/me'])}>
      <View className="grow justify-center gap-6 pb-8">
        <View className="items-center gap-2">
          <IconTile {...APPEARANCE_BY_STATUS[status]} size={112} />
          <AppText role="heading" variant="title" className="mt-4 text-center">
            {t(`status.${status}.title`)}
          </AppText>
          <AppText color="muted" className="text-center">
            {t(`status.${status}.message`)}
          </AppText>
        </View>
        {status === 'verified' && <BadgePreview />}
        {rejectReason ? (
          <Notice
            tone="danger"
            icon="chatbox-ellipses"
            title={t('status.reason')}
            message={rejectReason}
          />
        ) : null}
      </View>
    </ScreenBody>
  )
}
