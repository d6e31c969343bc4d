import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { PropertySelectField } from '@/components/listings/PropertySelectField'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useWorkload } from '@/hooks/pipeline/useWorkload'
import type { BoardFilter } from '@/lib/pipeline/boardCache'

import { AssigneeOptions } from './AssigneeOptions'

type BoardFilterSheetProps = {
  filter: BoardFilter
  onChange: (filter: BoardFilter) => void
  onClose: () => void
}

export function BoardFilterSheet({
  filter,
  onChange,
  onClose
}: BoardFilterSheetProps): ReactElement {
  const { t } = useTranslation(['pipeline', 'common'])
  const { query, hasTeam } = useWorkload(useWorkspace().id)
  return (
    <Sheet
      title={t('board.filter')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button label={t('common:actions.clear')} variant="text" onPress={() => onChange({})} />
          <Button label={t('board.showCards')} className="flex-1" onPress={onClose} />
        </View>
      }>
      <PropertySelectField
        label={t('board.listing')}
        allLabel={t('board.allListings')}
        value={filter.propertyId}
        onChange={(propertyId) => onChange({ ...filter, propertyId: propertyId ?? undefined })}
      />
      {hasTeam && query.data && (
        <Section title={t('assignee.title')}>
          <AssigneeOptions
            workload={query.data}
            value={filter.assigneeId}
            onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
            hasEveryoneOption
          />
        </Section>
      )}
    </Sheet>
  )
}
