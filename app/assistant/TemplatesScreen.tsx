import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { SavedTextCard } from '@/components/assistant/SavedTextCard'
import { AppText } from '@/components/common/AppText'
import { IconButton } from '@/components/common/IconButton'
import { QueryList } from '@/components/common/QueryList'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { usePermission, useWorkspace } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import type { Schema } from '@/lib/api/types'
import type { ScreenProps } from '@/lib/navigation/routes'

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { t } = useTranslation('assistant')
  const { id: workspaceId } = useWorkspace()
  const canManage = usePermission('manage')
  const templates = useApiList('/workspaces/{id}/templates', { params: { id: workspaceId } })

  function openEditor(template?: Schema<'Template'>): void {
    navigation.navigate('TemplateEditor', { workspaceId, template })
  }

  const addAction = canManage
    ? { label: t('templates.add'), onPress: () => openEditor() }
    : undefined
  return (
    <Screen>
      <ScreenHeader
        title={t('templates.title')}
        trailing={addAction && <IconButton icon="add" variant="primary" {...addAction} />}
      />
      <QueryList
        query={templates}
        skeleton="cards"
        gap={10}
        getKey={({ id }) => id}
        header={
          templates.items.length > 0 ? (
            <AppText color="muted" className="pb-4">
              {t('templates.intro')}
            </AppText>
          ) : undefined
        }
        renderItem={(template) => (
          <SavedTextCard
            title={template.title}
            body={template.body}
            onEdit={canManage ? () => openEditor(template) : undefined}
          />
        )}
        empty={{
          icon: 'flash-outline',
          title: t('templates.emptyTitle'),
          message: t(canManage ? 'templates.emptyMessage' : 'adminOnly'),
          action: addAction
        }}
      />
    </Screen>
  )
}
