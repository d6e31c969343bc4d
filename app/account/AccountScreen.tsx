import type { ReactElement } from 'react'

import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/TabHeader'

export function AccountScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Pugad" />
    </Screen>
  )
}
