import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Notice } from '@/components/common/Notice'
import { PageHeading } from '@/components/common/PageHeading'
import { ScreenBody } from '@/components/common/ScreenBody'
import { StepProgress } from '@/components/common/StepProgress'
import { useListingEditor } from '@/hooks/listings/useListingEditor'
import type { Schema } from '@/lib/api/types'
import { EDITOR_STEPS } from '@/lib/listings/steps'
import { isApproved } from '@/server/src/rules/properties'

import { RejectionNotice } from '../RejectionNotice'
import { BasicsStep } from './BasicsStep'
import { DetailsStep } from './DetailsStep'
import { DraftFooter } from './DraftFooter'
import { LocationStep } from './LocationStep'
import { PhotosStep } from './PhotosStep'
import { PriceStep } from './PriceStep'

type ListingEditorProps = { workspaceId: string; property: Schema<'Property'> | null }

/** A new listing goes step by step, and an existing one opens any step. */
export function ListingEditor({ workspaceId, property }: ListingEditorProps): ReactElement {
  const { t } = useTranslation(['listings', 'common'])
  const editor = useListingEditor(workspaceId, property)
  const { step } = editor
  const { control } = editor.form
  const status = property?.status ?? 'draft'
  const isReviewedStep = step === 'location' || step === 'photos'

  const footer =
    status === 'draft' ? (
      <DraftFooter editor={editor} />
    ) : (
      <Button
        label={t('editor.saveChanges')}
        isBusy={editor.pendingIntent !== undefined}
        onPress={() => editor.submit('save')}
      />
    )

  return (
    <>
      {property === null ? (
        <View className="px-5 py-2">
          <StepProgress stepIndex={EDITOR_STEPS.indexOf(step)} stepCount={EDITOR_STEPS.length} />
        </View>
      ) : (
        <ChipRow>
          {EDITOR_STEPS.map((name) => (
            <Chip
              key={name}
              label={t(`editor.steps.${name}.name`)}
              isSelected={name === step}
              onPress={() => editor.showStep(name)}
            />
          ))}
        </ChipRow>
      )}
      <ScreenBody key={step} footer={footer}>
        <PageHeading
          title={t(`editor.steps.${step}.title`)}
          subtitle={t(`editor.steps.${step}.subtitle`)}
        />
        {step === 'basics' && editor.isRestored && (
          <Notice
            tone="neutral"
            icon="create-outline"
            message={t('editor.restored')}
            action={{ label: t('common:discard.confirm'), onPress: editor.discardDraft }}
          />
        )}
        {step === 'basics' && <RejectionNotice reason={property?.rejectReason} />}
        {isReviewedStep && isApproved(status) && <Notice message={t(`reReview.${step}`)} />}
        {step === 'basics' && <BasicsStep control={control} />}
        {step === 'location' && <LocationStep control={control} />}
        {step === 'photos' && <PhotosStep control={control} draftPhotos={editor.draftPhotos} />}
        {step === 'price' && <PriceStep control={control} />}
        {step === 'details' && <DetailsStep control={control} />}
        {step === 'details' && status === 'draft' && (
          <Notice tone="info" icon="shield-checkmark" message={t('editor.reviewNote')} />
        )}
      </ScreenBody>
    </>
  )
}
