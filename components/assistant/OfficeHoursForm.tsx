import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { FieldError } from '@/components/common/FieldError'
import { Notice } from '@/components/common/Notice'
import { ScreenBody } from '@/components/common/ScreenBody'
import { ToggleRow } from '@/components/common/ToggleRow'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useEditorExit } from '@/hooks/assistant/useEditorExit'
import { useAppForm } from '@/hooks/common/useAppForm'
import { useApiWrite } from '@/hooks/common/useWrite'
import {
  officeHoursFormSchema,
  toOfficeHoursValues,
  type OfficeDayValues
} from '@/lib/officeHoursForm'
import type { OfficeDay } from '@/server/src/rules/officeHours'

import { OfficeDayRow } from './OfficeDayRow'

type OfficeHoursFormProps = { workspaceId: string; officeHours: OfficeDay[] }

export function OfficeHoursForm({ workspaceId, officeHours }: OfficeHoursFormProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common'])
  const canManage = usePermission('manage', workspaceId)
  const form = useAppForm(officeHoursFormSchema, toOfficeHoursValues(officeHours))
  const [isAlwaysOpen, days] = useWatch({ control: form.control, name: ['isAlwaysOpen', 'days'] })
  const { errors } = form.formState
  const save = useApiWrite('put', '/workspaces/{id}/office-hours', {
    successMessage: t('officeHours.saved'),
    onSuccess: useEditorExit(form)
  })
  const submit = form.handleSubmit((hours) =>
    save.run({ params: { id: workspaceId }, body: { officeHours: hours } })
  )

  function setDays(newDays: OfficeDayValues[]): void {
    form.setValue('days', newDays, { shouldDirty: true })
    void form.trigger()
  }

  const firstOpenDay = days.find(({ isOpen }) => isOpen)
  const sharedTimes = firstOpenDay && { open: firstOpenDay.open, close: firstOpenDay.close }
  const hasMixedTimes = days.some(
    ({ isOpen, open, close }) =>
      isOpen && (open !== sharedTimes?.open || close !== sharedTimes.close)
  )

  return (
    <ScreenBody
      footer={
        canManage && (
          <Button label={t('common:actions.save')} isBusy={save.isPending} onPress={submit} />
        )
      }>
      <AppText color="muted">{t('officeHours.intro')}</AppText>
      {!canManage && <Notice tone="neutral" icon="lock-closed" message={t('adminOnly')} />}
      <View>
        <ToggleRow
          icon="infinite-outline"
          tone="info"
          title={t('officeHours.alwaysOpen')}
          subtitle={t(isAlwaysOpen ? 'officeHours.alwaysOpenHint' : 'officeHours.timeZoneHint')}
          value={isAlwaysOpen}
          isDisabled={!canManage}
          onChange={(value) =>
            form.setValue('isAlwaysOpen', value, { shouldDirty: true, shouldValidate: true })
          }
        />
        <FieldError code={errors.isAlwaysOpen?.message} />
        <View className="pt-2">
          {days.map((day, index) => (
            <OfficeDayRow
              key={day.day}
              value={day}
              errorCode={isAlwaysOpen ? undefined : errors.days?.[index]?.message}
              isReadOnly={!canManage}
              isAlwaysOpen={isAlwaysOpen}
              onChange={(changed) =>
                setDays(days.map((other) => (other === day ? changed : other)))
              }
            />
          ))}
        </View>
      </View>
      {canManage && !isAlwaysOpen && hasMixedTimes && (
        <Button
          variant="secondary"
          size="small"
          icon="copy-outline"
          label={t('officeHours.copyToAll')}
          onPress={() => setDays(days.map((day) => ({ ...day, ...sharedTimes })))}
        />
      )}
    </ScreenBody>
  )
}
