import { useTranslation } from 'react-i18next'

import { checkOnline, useApiWrite } from '@/hooks/common/useWrite'
import { confirmAction } from '@/lib/feedback'

/** Returns a function that asks for confirmation, blocks the user, and resolves to true if it did. */
export function useBlockUser(): (user: { id: string; name: string }) => Promise<boolean> {
  const { t } = useTranslation('safety')
  const block = useApiWrite('put', '/me/blocks/{id}', { successMessage: t('block.done') })

  return async ({ id, name }) => {
    if (!checkOnline()) return false
    const isConfirmed = await confirmAction({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true
    })
    return isConfirmed && (await block.run({ params: { id } })) !== undefined
  }
}
