import { useState, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { colors, MAX_FONT_SCALE } from '@/constants/theme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'

type SearchFieldProps = {
  placeholder: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({
  placeholder,
  onChangeText,
  autoFocus
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState('')

  function changeText(newText: string): void {
    setText(newText)
    onChangeText(newText)
  }

  return (
    <View className="flex-row items-center gap-2.5 rounded-full bg-surface pl-4 pr-1">
      <Icon name="search" size={18} color="muted" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={80}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 font-medium text-[15px] text-primary"
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          color="muted"
          icon="close-circle"
          label={t('actions.clear')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  )
}
