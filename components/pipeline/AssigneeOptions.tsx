import type { ReactElement } from 'react'

import { Pressable, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { ListRow, type ListRowProps } from '@/components/common/ListRow'
import type { Schema } from '@/lib/api/types'

/** The API's `assigneeId` filter value for inquiries that have no assignee. */
export const NO_ASSIGNEE = 'none'

type AssigneeOptionsProps = {
  workload: Schema<'Workload'>
  /** A member's id, NO_ASSIGNEE, or undefined for everyone. */
  value: string | undefined
  onChange: (value: string | undefined) => void
  hasEveryoneOption?: boolean
}

export function AssigneeOptions({
  workload,
  value,
  onChange,
  hasEveryoneOption = false
}: AssigneeOptionsProps): ReactElement {
  const { t } = useTranslation('pipeline')

  function renderOption(optionValue: string | undefined, row: ListRowProps): ReactElement {
    const isSelected = optionValue === value
    const mark = isSelected ? (
      <Icon name="checkmark-circle" size={24} color="success" />
    ) : (
      <Icon name="ellipse-outline" size={24} color="inputBorder" />
    )
    return (
      <Pressable
        key={optionValue}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(optionValue)}
        className="active:opacity-70">
        <ListRow {...row} trailing={mark} />
      </Pressable>
    )
  }

  return (
    <View role="radiogroup">
      {hasEveryoneOption &&
        renderOption(undefined, { title: t('board.everyone'), icon: 'people-outline' })}
      {renderOption(NO_ASSIGNEE, {
        title: t('assignee.none'),
        subtitle: t('assignee.openCount', { count: workload.unassignedCount }),
        icon: 'person-outline'
      })}
      {workload.assignees.map(({ id, name, avatarUrl, openCount }) =>
        renderOption(id, {
          title: name,
          subtitle: t('assignee.openCount', { count: openCount }),
          leading: <Avatar name={name} url={avatarUrl} />
        })
      )}
    </View>
  )
}
