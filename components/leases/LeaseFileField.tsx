import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FieldFrame } from '@/components/common/FieldFrame'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Write } from '@/hooks/common/useWrite'
import { leaseTermsSchema, type LeaseForm } from '@/hooks/leases/useLeaseForm'
import { getApiUrl } from '@/lib/api/client'

type LeaseFileFieldProps = { form: LeaseForm; propertyId: string; attachment: Write<void, void> }

/** Chooses between the generated contract, which it can preview, and the landlord's own PDF. */
export function LeaseFileField({
  form,
  propertyId,
  attachment
}: LeaseFileFieldProps): ReactElement {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  const { field: fileId, fieldState } = useController({ control: form.control, name: 'fileId' })
  const fileName = useWatch({ control: form.control, name: 'fileName' })

  async function openPreview(): Promise<void> {
    if (!(await form.trigger(leaseTermsSchema.keyof().options, { shouldFocus: true }))) return
    const request = { params: { id: propertyId }, query: leaseTermsSchema.parse(form.getValues()) }
    navigation.navigate('PdfViewer', {
      title: t('editor.previewTitle'),
      url: getApiUrl('/properties/{id}/lease-preview', request),
      fileName: 'lease-preview.pdf'
    })
  }

  return (
    <FieldFrame label={t('document.title')} errorCode={fieldState.error?.message}>
      <View className="rounded-card border border-border px-4 py-1">
        {fileId.value ? (
          <ListRow
            icon="document-attach-outline"
            tone="success"
            title={fileName}
            subtitle={t('editor.attachedHint')}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('editor.removeFile')}
                onPress={() => fileId.onChange('')}
              />
            }
          />
        ) : (
          <>
            <ListRow
              icon="document-text-outline"
              tone="info"
              title={t('editor.standardLease')}
              subtitle={t('editor.standardLeaseHint')}
              onPress={openPreview}
            />
            <Button
              size="small"
              variant="secondary"
              icon="attach"
              label={t('editor.attachFile')}
              isBusy={attachment.isPending}
              className="mb-3"
              onPress={attachment.run}
            />
          </>
        )}
      </View>
    </FieldFrame>
  )
}
