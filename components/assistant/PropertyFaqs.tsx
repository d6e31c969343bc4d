import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Photo } from '@/components/common/Photo'
import { QueryView } from '@/components/common/QueryView'
import { ToggleRow } from '@/components/common/ToggleRow'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useSetAssistantEnabled } from '@/hooks/assistant/useSetAssistantEnabled'
import { useApiQuery } from '@/hooks/common/useApiQuery'

import { FaqList } from './FaqList'
import { TryQuestionBox } from './TryQuestionBox'

type PropertyFaqsProps = { propertyId: string }

/** One listing's assistant: its switch, a box to try it, and the FAQs that it draws on. */
export function PropertyFaqs({ propertyId }: PropertyFaqsProps): ReactElement {
  const { t } = useTranslation('assistant')
  const property = useApiQuery('/properties/{id}', { params: { id: propertyId } })
  const canManage = usePermission('manage', property.data?.workspaceId)
  const setEnabled = useSetAssistantEnabled()

  // Once the property has loaded, the list draws the only offline banner.
  if (!property.data)
    return (
      <QueryView query={property} skeleton="cards">
        {() => null}
      </QueryView>
    )

  const { workspaceId, title, photos, aiEnabled } = property.data
  return (
    <FaqList
      workspaceId={workspaceId}
      propertyId={propertyId}
      header={
        <>
          <ToggleRow
            leading={<Photo url={photos[0]} className="h-11 w-11 rounded-[14px]" />}
            title={title || t('untitledListing')}
            subtitle={t(aiEnabled ? 'faqs.assistantOn' : 'faqs.assistantOff')}
            value={aiEnabled}
            isDisabled={!canManage}
            onChange={(isEnabled) => setEnabled.run({ id: propertyId, aiEnabled: isEnabled })}
          />
          <TryQuestionBox workspaceId={workspaceId} propertyId={propertyId} />
        </>
      }
    />
  )
}
