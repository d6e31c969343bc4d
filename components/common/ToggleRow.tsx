import type { ReactElement } from 'react'

import { ListRow, type ListRowProps } from './ListRow'
import { Toggle, type ToggleProps } from './Toggle'

type ToggleRowProps = Omit<ListRowProps, 'trailing' | 'onPress'> & Omit<ToggleProps, 'label'>

export function ToggleRow({ value, onChange, isDisabled, ...row }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      trailing={
        <Toggle label={row.title} value={value} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  )
}
