import { useTranslation } from 'react-i18next'

import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { getApiUrl } from '@/lib/api/client'

export function useViewLeasePdf(lease: { id: string; startDate: string }): () => void {
  const { t } = useTranslation('leases')
  const navigation = useAppNavigation()
  return () =>
    navigation.navigate('PdfViewer', {
      title: t('document.title'),
      url: getApiUrl('/leases/{id}/pdf', { params: { id: lease.id } }),
      fileName: `lease-${lease.startDate}.pdf`
    })
}
