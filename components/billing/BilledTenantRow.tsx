import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { formatPersonName } from '@/lib/text'

type BilledTenantRowProps = { tenantName: string; propertyTitle: string }

export function BilledTenantRow({ tenantName, propertyTitle }: BilledTenantRowProps): ReactElement {
  return (
    <ListRow
      title={formatPersonName(tenantName)}
      subtitle={propertyTitle}
      leading={<Avatar name={tenantName} />}
    />
  )
}
