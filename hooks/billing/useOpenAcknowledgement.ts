import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { getApiUrl } from '@/lib/api/client'
import type { Schema } from '@/lib/api/types'

export function useOpenAcknowledgement({ id, dueDate }: Schema<'Bill'>): () => void {
  const { t } = useTranslation('billing')
  const navigation = useAppNavigation()
  return () =>
    navigation.navigate('PdfViewer', {
      title: t('bill.acknowledgementTitle'),
      url: getApiUrl('/bills/{id}/acknowledgement', { params: { id } }),
      fileName: `payment-acknowledgement-${dueDate}.pdf`
    })
}
