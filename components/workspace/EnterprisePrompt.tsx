import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { Notice } from '@/components/common/Notice'
import { Sheet } from '@/components/common/Sheet'
import { useWorkspace } from '@/hooks/account/useCurrentUser'
import { useOperatorContact } from '@/hooks/account/useOperatorContact'

const BENEFITS = [
  { key: 'members', icon: 'people-outline' },
  { key: 'roles', icon: 'key-outline' },
  { key: 'assignments', icon: 'albums-outline' }
] as const

type EnterprisePromptProps = { onClose: () => void }

export function EnterprisePrompt({ onClose }: EnterprisePromptProps): ReactElement {
  const { t } = useTranslation('workspace')
  const { id } = useWorkspace()
  const operator = useOperatorContact()

  return (
    <Sheet
      title={t('enterprise.title')}
      subtitle={t('enterprise.subtitle')}
      onClose={onClose}
      footer={
        operator && (
          <Button
            label={t('enterprise.contact')}
            icon="mail-outline"
            onPress={() => operator.composeEmail(t('enterprise.emailSubject', { id }))}
          />
        )
      }>
      <View>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} tone="warning" title={t(`enterprise.${key}`)} />
        ))}
      </View>
      {operator && (
        <Notice tone="neutral" message={t('enterprise.howTo', { email: operator.email })} />
      )}
    </Sheet>
  )
}
