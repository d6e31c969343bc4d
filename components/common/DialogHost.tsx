import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { dismissDialogs, useDialogStore } from '@/lib/feedback'

import { Button } from './Button'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { SheetPanel } from './SheetPanel'

/** Draws what `confirmAction` and `showActionMenu` request. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation()
  const { confirmation, menu } = useDialogStore()

  function confirm(): void {
    useDialogStore.setState({ confirmation: undefined })
    confirmation?.resolve(true)
  }

  if (confirmation) {
    return (
      <SheetPanel
        title={confirmation.title}
        subtitle={confirmation.message}
        onClose={dismissDialogs}>
        <View className="gap-2 pt-2">
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={confirm}
          />
          <Button label={t('actions.goBack')} variant="secondary" onPress={dismissDialogs} />
        </View>
      </SheetPanel>
    )
  }
  if (!menu) return null
  return (
    <SheetPanel title={menu.title} onClose={dismissDialogs}>
      <View>
        {menu.actions.map(({ label, icon, isDestructive, isSelected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            icon={icon}
            tone={isDestructive ? 'danger' : 'neutral'}
            trailing={
              isSelected ? <Icon name="checkmark-circle" size={24} color="success" /> : false
            }
            onPress={() => {
              dismissDialogs()
              onPress()
            }}
          />
        ))}
      </View>
    </SheetPanel>
  )
}
