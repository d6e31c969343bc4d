import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { QueryList } from '@/components/common/QueryList'
import { Section } from '@/components/common/Section'
import { usePermission } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'

import { SavedTextCard } from './SavedTextCard'

type FaqListProps = {
  workspaceId: string
  /** Adds this property's own FAQs to the workspace-wide ones. */
  propertyId?: string
  header: ReactNode
}

export function FaqList({ workspaceId, propertyId, header }: FaqListProps): ReactElement {
  const { t } = useTranslation('assistant')
  const navigation = useAppNavigation()
  const canManage = usePermission('manage', workspaceId)
  const faqs = useApiList('/workspaces/{id}/faqs', {
    params: { id: workspaceId },
    query: propertyId ? { propertyId } : { workspaceWideOnly: true }
  })

  function openEditor(faq?: Schema<'Faq'>): void {
    navigation.navigate('FaqEditor', { workspaceId, propertyId, faq })
  }

  const addAction = canManage ? { label: t('faqs.add'), onPress: () => openEditor() } : undefined
  return (
    <QueryList
      query={faqs}
      skeleton="cards"
      gap={10}
      getKey={({ id }) => id}
      header={
        <View className="gap-4 pb-3">
          {header}
          {faqs.items.length > 0 && <Section title={t('faqs.title')} action={addAction} />}
        </View>
      }
      renderItem={(faq) => (
        <SavedTextCard
          title={faq.question}
          body={faq.answer}
          badgeLabel={propertyId && !faq.propertyId ? t('faqs.allListings') : undefined}
          onEdit={canManage ? () => openEditor(faq) : undefined}
        />
      )}
      empty={{
        icon: 'help',
        title: t('faqs.emptyTitle'),
        message: t(canManage ? 'faqs.emptyMessage' : 'adminOnly'),
        action: addAction
      }}
    />
  )
}
