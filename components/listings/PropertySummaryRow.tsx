import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow, type ListRowProps } from '@/components/common/ListRow'
import { Photo } from '@/components/common/Photo'
import type { Schema } from '@/lib/api/types'
import { formatMonthlyRent } from '@/lib/listings/format'

type PropertySummaryRowProps = Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'> & {
  property: Schema<'PropertySummary'>
}

/** `subtitle` defaults to the monthly rent. */
export function PropertySummaryRow({
  property,
  subtitle,
  ...row
}: PropertySummaryRowProps): ReactElement {
  const { t } = useTranslation('listings')
  return (
    <ListRow
      {...row}
      leading={<Photo url={property.photoUrl} className="h-14 w-14 rounded-[14px]" />}
      title={property.title || t('untitled')}
      subtitle={subtitle ?? formatMonthlyRent(property.pricePhp)}
    />
  )
}
