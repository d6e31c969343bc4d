import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { OfficeHoursForm } from '@/components/assistant/OfficeHoursForm'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'

export function OfficeHoursScreen(): ReactElement {
  const { t } = useTranslation('assistant')
  const { id } = useWorkspace()
  const query = useApiQuery('/workspaces/{id}/office-hours', { params: { id } })

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('officeHours.title')} />
      <QueryView query={query} skeleton="rows">
        {({ officeHours }) => (
          // The key restarts the form when a refetch replaces cached hours with newer ones.
          <OfficeHoursForm
            key={JSON.stringify(officeHours)}
            workspaceId={id}
            officeHours={officeHours}
          />
        )}
      </QueryView>
    </Screen>
  )
}
