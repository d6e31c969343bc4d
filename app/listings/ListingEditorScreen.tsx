import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { ListingEditor } from '@/components/listings/editor/ListingEditor'
import { SavedIndicator } from '@/components/listings/editor/SavedIndicator'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { getDraftKey } from '@/lib/listings/drafts'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const { t } = useTranslation('listings')
  const propertyId = route.params?.propertyId
  const workspaceId = useWorkspace().id
  const query = useApiQuery(
    '/properties/{id}',
    { params: { id: propertyId ?? '' } },
    { isEnabled: propertyId !== undefined }
  )
  // The form copies its initial values once, so it waits for a cached listing to be refreshed.
  const [hasSettled, setHasSettled] = useState(false)
  if (!hasSettled && !query.isFetching) setHasSettled(true)

  return (
    <Screen>
      <ScreenHeader
        title={t(propertyId ? 'editor.editTitle' : 'editor.newTitle')}
        leading="close"
        trailing={
          <SavedIndicator
            draftKey={getDraftKey(propertyId ?? workspaceId)}
            isDraft={!query.data || query.data.status === 'draft'}
          />
        }
      />
      {propertyId ? (
        <QueryView query={{ ...query, data: hasSettled ? query.data : undefined }} skeleton="form">
          {(property) => <ListingEditor workspaceId={property.workspaceId} property={property} />}
        </QueryView>
      ) : (
        <ListingEditor workspaceId={workspaceId} property={null} />
      )}
    </Screen>
  )
}
