import type { ReactElement } from 'react'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { useApiList } from '@/hooks/common/useApiQuery'

type QuickRepliesProps = { workspaceId: string; onInsert: (text: string) => void }

export function QuickReplies({ workspaceId, onInsert }: QuickRepliesProps): ReactElement | null {
  const { items } = useApiList('/workspaces/{id}/templates', {
    params: { id: workspaceId },
    query: { limit: 50 }
  })
  if (items.length === 0) return null
  return (
    <ChipRow>
      {items.map(({ id, title, body }) => (
        <Chip key={id} label={title} icon="flash-outline" onPress={() => onInsert(body)} />
      ))}
    </ChipRow>
  )
}
