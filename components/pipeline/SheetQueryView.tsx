import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { QueryView } from '@/components/common/QueryView'
import type { RetryableQuery } from '@/components/common/RetryBanner'

type SheetQueryViewProps<Data> = {
  query: RetryableQuery & { data: Data | undefined }
  children: (data: Data) => ReactNode
}

/** QueryView's states fill their parent and pad themselves, so in a sheet they need a height. */
export function SheetQueryView<Data>({ query, children }: SheetQueryViewProps<Data>): ReactElement {
  const hasPlaceholder = query.data === undefined
  return (
    <View className="-mx-5 gap-2" style={{ minHeight: hasPlaceholder ? 400 : 0 }}>
      <QueryView query={query} skeleton="rows">
        {(data) => <View className="gap-4 px-5">{children(data)}</View>}
      </QueryView>
    </View>
  )
}
