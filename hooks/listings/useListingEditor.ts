import { useState } from 'react'

import { useTranslation } from 'react-i18next'

import { useAppForm, type AppForm } from '@/hooks/common/useAppForm'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { checkOnline, useWrite } from '@/hooks/common/useWrite'
import { callApi } from '@/lib/api/client'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { confirmAction, showSuccessToast } from '@/lib/feedback'
import { deleteLocalCopies, getDraftKey, useStoredDraft } from '@/lib/listings/drafts'
import {
  getChanges,
  getInitialValues,
  listBlockingErrors,
  listingSchema,
  PENDING_PHOTOS_ERROR,
  willReturnToReview,
  type ListingValues,
  type ParsedListing
} from '@/lib/listings/form'
import { FIELDS_BY_STEP, findStepOfField, type EditorStep } from '@/lib/listings/steps'

import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos'
import { useListingActions } from './useListingActions'

type Intent = 'save' | 'publish'

export type ListingEditorState = {
  form: AppForm<ListingValues, ParsedListing>
  draftPhotos: DraftPhotos
  step: EditorStep
  showStep: (step: EditorStep) => void
  /** Like `showStep`, once the current step's fields are valid. */
  advanceTo: (step: EditorStep) => Promise<void>
  submit: (intent: Intent) => Promise<void>
  pendingIntent: Intent | undefined
  /** True when the editor opened with a draft from an earlier visit. */
  isRestored: boolean
  discardDraft: () => Promise<void>
}

/** `property` is null for a new listing. */
export function useListingEditor(
  workspaceId: string,
  property: Schema<'Property'> | null
): ListingEditorState {
  const { t } = useTranslation(['listings', 'common'])
  const navigation = useAppNavigation()
  const { files } = useDevice()
  const { publish } = useListingActions()
  const draftKey = getDraftKey(property?.id ?? workspaceId)
  const form = useAppForm(listingSchema, getInitialValues(property), draftKey)
  const draftPhotos = useDraftPhotos(form, draftKey)
  const isStoredLocally = useStoredDraft(draftKey) !== undefined
  const [isRestored, setIsRestored] = useState(isStoredLocally)
  const [step, setStep] = useState<EditorStep>('basics')
  const [pendingIntent, setPendingIntent] = useState<Intent>()

  function showFirstInvalidStep(fieldNames: string[]): void {
    setStep(findStepOfField(fieldNames[0]) ?? step)
  }

  function deleteLocalDraft(): void {
    deleteLocalCopies(files, form.getValues('photos'))
    form.markSaved()
  }

  const save = useWrite(
    (body: Schema<'PropertyChanges'>) =>
      property
        ? callApi('patch', '/properties/{id}', { params: { id: property.id }, body })
        : callApi('post', '/workspaces/{id}/properties', { params: { id: workspaceId }, body }),
    { form, onError: ({ fieldCodes }) => showFirstInvalidStep(Object.keys(fieldCodes)) }
  )

  async function confirmReturnToReview(changes: Schema<'PropertyChanges'>): Promise<boolean> {
    if (!property || !willReturnToReview(property, changes)) return true
    return confirmAction({
      title: t('reReview.title'),
      message: t('reReview.message'),
      confirmLabel: t('reReview.confirm')
    })
  }

  async function saveListing(listing: ParsedListing, intent: Intent): Promise<void> {
    const isDraft = !property || property.status === 'draft'
    // A photo joins the form only once it has been resized.
    const errors = draftPhotos.picker.isPreparing
      ? [PENDING_PHOTOS_ERROR]
      : listBlockingErrors(listing, intent === 'publish' || !isDraft)
    for (const { field, code } of errors) form.setError(field, { message: code })
    if (errors.length > 0) return showFirstInvalidStep(errors.map(({ field }) => field))

    const changes = getChanges(listing)
    const saved = (await confirmReturnToReview(changes)) && (await save.run(changes))
    if (!saved) return
    // The server has the listing now. If publishing fails, the next screen offers it again.
    deleteLocalDraft()
    if (intent === 'publish') await publish(saved.id)
    else showSuccessToast(t('toasts.saved'))
    navigation.popTo('ManageListing', { propertyId: saved.id })
  }

  async function submit(intent: Intent): Promise<void> {
    if (pendingIntent || !checkOnline()) return
    setPendingIntent(intent)
    await form.handleSubmit(
      (listing) => saveListing(listing, intent),
      (errors) => showFirstInvalidStep(Object.keys(errors))
    )()
    setPendingIntent(undefined)
  }

  async function advanceTo(nextStep: EditorStep): Promise<void> {
    if (await form.trigger(FIELDS_BY_STEP[step], { shouldFocus: true })) setStep(nextStep)
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('common:discard.title'),
      message: t('editor.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true
    })
    if (!isConfirmed) return
    deleteLocalDraft()
    form.reset(getInitialValues(property))
    setIsRestored(false)
  }

  return {
    form,
    draftPhotos,
    step,
    showStep: setStep,
    advanceTo,
    submit,
    pendingIntent,
    isRestored,
    discardDraft
  }
}
