import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/common/Icon'
import { IconTile } from '@/components/common/IconTile'
import { ListRow } from '@/components/common/ListRow'
import { QueryList } from '@/components/common/QueryList'
import { Sheet } from '@/components/common/Sheet'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'

import { PropertySummaryRow } from './PropertySummaryRow'

const CHECKMARK = <Icon name="checkmark-circle" size={24} color="success" />

type PropertyPickerSheetProps = {
  title: string
  selectedId: string | null
  allLabel?: string
  onPick: (property: Schema<'WorkspaceProperty'> | null) => void
  onClose: () => void
}

export function PropertyPickerSheet({
  title,
  selectedId,
  allLabel,
  onPick,
  onClose
}: PropertyPickerSheetProps): ReactElement {
  const { t } = useTranslation('listings')
  const properties = useApiList('/workspaces/{id}/properties', {
    params: { id: useWorkspace().id }
  })
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <QueryList
        query={properties}
        getKey={({ id }) => id}
        header={
          allLabel ? (
            <ListRow
              title={allLabel}
              leading={<IconTile icon="albums-outline" size={56} />}
              trailing={selectedId === null && CHECKMARK}
              onPress={() => onPick(null)}
            />
          ) : undefined
        }
        renderItem={(property) => (
          <PropertySummaryRow
            property={property}
            trailing={property.id === selectedId && CHECKMARK}
            onPress={() => onPick(property)}
          />
        )}
        empty={{
          icon: 'business-outline',
          title: t('manager.emptyTitle'),
          message: t('select.emptyMessage')
        }}
      />
    </Sheet>
  )
}
