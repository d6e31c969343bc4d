import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Notice } from '@/components/common/Notice'
import { PageHeading } from '@/components/common/PageHeading'
import { ScreenBody } from '@/components/common/ScreenBody'
import { StepProgress } from '@/components/common/StepProgress'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { ID_PHOTO_KINDS, useIdSubmission } from '@/hooks/verification/useIdSubmission'

import { CaptureGuide } from './CaptureGuide'
import { CapturedPhotoRow } from './CapturedPhotoRow'
import { IdPhotoPreview } from './IdPhotoPreview'

type IdCaptureStepsProps = { isForApplication: boolean; onSubmitted: () => void }

/** Three steps: the front of the ID, a selfie, then a check before sending. */
export function IdCaptureSteps({
  isForApplication,
  onSubmitted
}: IdCaptureStepsProps): ReactElement {
  const { t } = useTranslation(['verification', 'listings'])
  const { name } = useCurrentUser()
  const { uris, pickers, removePhoto, submit, uploadFraction } = useIdSubmission(onSubmitted)
  const missingKind = ID_PHOTO_KINDS.find((kind) => !uris[kind])
  const step = missingKind ?? 'confirm'
  const percent = Math.round(uploadFraction * 100)

  const footer = missingKind ? (
    <>
      <Button
        label={t(`${missingKind}.take`)}
        icon="camera-outline"
        isBusy={pickers[missingKind].isPreparing}
        onPress={pickers[missingKind].openCamera}
      />
      <Button
        label={t('listings:picker.chooseFromGallery')}
        variant="text"
        onPress={pickers[missingKind].openGallery}
      />
    </>
  ) : (
    <Button
      label={submit.isPending ? t('confirm.uploading', { percent }) : t('confirm.submit')}
      isBusy={submit.isPending}
      onPress={submit.run}
    />
  )

  return (
    <ScreenBody footer={footer}>
      <StepProgress stepIndex={[...ID_PHOTO_KINDS, 'confirm'].indexOf(step)} stepCount={3} />
      <PageHeading title={t(`${step}.title`)} subtitle={t(`${step}.subtitle`, { name })} />
      {isForApplication && step === 'front' && <Notice tone="info" message={t('applyNotice')} />}
      {missingKind ? (
        <CaptureGuide kind={missingKind} />
      ) : (
        ID_PHOTO_KINDS.map((kind) => (
          <IdPhotoPreview
            key={kind}
            kind={kind}
            url={uris[kind]}
            onRetake={submit.isPending ? undefined : () => removePhoto(kind)}
          />
        ))
      )}
      {step === 'selfie' && <CapturedPhotoRow uri={uris.front} />}
      <View className="flex-row gap-2">
        <Icon name="lock-closed" size={17} color="muted" />
        <AppText variant="detail" color="muted" className="flex-1">
          {t('privacy')}
        </AppText>
      </View>
    </ScreenBody>
  )
}
