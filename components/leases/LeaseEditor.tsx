import type { ReactElement, ReactNode } from 'react'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { IdentifierField } from '@/components/common/IdentifierField'
import { ListRow } from '@/components/common/ListRow'
import { ScreenBody } from '@/components/common/ScreenBody'
import { PropertySummaryRow } from '@/components/listings/PropertySummaryRow'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useWrite } from '@/hooks/common/useWrite'
import { useAttachLeaseFile } from '@/hooks/leases/useAttachLeaseFile'
import { useLeaseForm, type LeaseFormOutput, type LeaseSource } from '@/hooks/leases/useLeaseForm'
import type { Schema } from '@/lib/api/types'
import { LEASE_HOLD_DAYS } from '@/server/src/rules/leases'

import { LeaseFileField } from './LeaseFileField'
import { LeasePeriodFields } from './LeasePeriodFields'
import { LeaseRentFields } from './LeaseRentFields'

type LeaseEditorProps<Result> = {
  source: LeaseSource
  /** The id of the property, inquiry or lease that `source` names; it keys the saved draft. */
  sourceId: string
  draft: Schema<'LeaseDraft'>
  propertyAction?: ReactNode
  send: (values: LeaseFormOutput) => Promise<Result>
  onSent: (result: Result, values: LeaseFormOutput) => void
}

export function LeaseEditor<Result>({
  source,
  sourceId,
  draft,
  propertyAction,
  send,
  onSent
}: LeaseEditorProps<Result>): ReactElement {
  const { t } = useTranslation('leases')
  const { name } = useCurrentUser()
  const { tenant, property } = draft
  const form = useLeaseForm(source, draft.terms, `lease.${source}.${sourceId}`)
  const attachment = useAttachLeaseFile(form, draft.workspaceId)
  const submission = useWrite(send, {
    onSuccess: (result, values) => {
      form.markSaved()
      onSent(result, values)
    },
    // The invalid field may be scrolled out of view, so the toast appears as well.
    onError: ({ code, fieldCodes }) =>
      void form.showFieldErrors(code === 'lease_no_vacancy' ? { endDate: code } : fieldCodes)
  })

  return (
    <ScreenBody
      footer={
        <Button
          label={t(`editor.submit.${source}`)}
          isBusy={submission.isPending}
          isDisabled={attachment.isPending}
          onPress={form.handleSubmit(submission.run)}
        />
      }>
      {tenant ? (
        <ListRow
          title={tenant.name}
          subtitle={property.title}
          leading={<Avatar name={tenant.name} url={tenant.avatarUrl} size={48} />}
        />
      ) : (
        <>
          <PropertySummaryRow property={property} trailing={propertyAction} />
          <IdentifierField
            control={form.control}
            name="identifier"
            hint={t('editor.identifierHint')}
            autoComplete="off"
            returnKeyType="done"
          />
        </>
      )}
      <LeasePeriodFields form={form} source={source} />
      <LeaseRentFields form={form} source={source} draft={draft} />
      <LeaseFileField form={form} propertyId={property.id} attachment={attachment} />
      <AppText variant="caption" color="muted">
        {t('editor.signingNote', { name, dayCount: LEASE_HOLD_DAYS })}
      </AppText>
    </ScreenBody>
  )
}
