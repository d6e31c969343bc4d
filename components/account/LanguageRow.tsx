import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { showActionMenu } from '@/lib/feedback'
import { useLanguageStore } from '@/lib/stores/language'

const SETTINGS = ['system', 'en', 'fil'] as const

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account')
  const selectedSetting = useLanguageStore((state) => state.setting)

  function openMenu(): void {
    showActionMenu(
      t('language.title'),
      SETTINGS.map((setting) => ({
        label: t(`language.${setting}`),
        icon: setting === 'system' ? 'phone-portrait-outline' : 'language-outline',
        isSelected: setting === selectedSetting,
        onPress: () => useLanguageStore.setState({ setting })
      }))
    )
  }

  return (
    <ListRow
      icon="language-outline"
      title={t('language.title')}
      subtitle={t(`language.${selectedSetting}`)}
      onPress={openMenu}
    />
  )
}
