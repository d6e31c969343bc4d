import { useTranslation } from 'react-i18next'

import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { showRequestError } from '@/lib/feedback'
import { formatPesos } from '@/server/src/rules/money'

/** Returns a function that opens the share sheet with a link to the listing's public page. */
export function useShareListing({ title, pricePhp, shareUrl }: Schema<'Property'>): () => void {
  const { t } = useTranslation('explore')
  const { share } = useDevice()
  const message = t('detail.shareMessage', { title, price: formatPesos(pricePhp), url: shareUrl })
  return () => void share(message).catch(showRequestError)
}
