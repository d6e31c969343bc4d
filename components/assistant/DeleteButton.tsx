import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { checkOnline } from '@/hooks/common/useWrite'
import { confirmAction } from '@/lib/feedback'

type DeleteButtonProps = { title: string; message: string; onConfirm: () => void }

export function DeleteButton({ title, message, onConfirm }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation()
  const label = t('actions.delete')

  async function confirmDeletion(): Promise<void> {
    if (!checkOnline()) return
    if (await confirmAction({ title, message, confirmLabel: label, isDestructive: true }))
      onConfirm()
  }

  return <IconButton icon="trash-outline" color="danger" label={label} onPress={confirmDeletion} />
}
