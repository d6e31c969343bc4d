import type { ReactElement } from 'react'
import { View } from 'react-native'

import { colors, TONE_COLORS, type Tone } from '@/constants/theme'
import { getInitials } from '@/utils/names'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { Photo } from './Photo'

const TONES: Tone[] = ['warning', 'success', 'info', 'violet', 'danger']

type AvatarProps = { name: string; url?: string | null; size?: number }

export function Avatar({ name, url, size = 44 }: AvatarProps): ReactElement {
  const initials = getInitials(name)
  const toneIndex = [...initials].reduce((sum, letter) => sum + letter.charCodeAt(0), 1)
  const { background, foreground } = TONE_COLORS[TONES[toneIndex % TONES.length] ?? 'neutral']
  const textStyle = { fontSize: size * 0.36, lineHeight: size * 0.5 }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}>
      {initials ? (
        <AppText weight="extrabold" color={foreground} allowFontScaling={false} style={textStyle}>
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color={foreground} />
      )}
      {url ? <Photo url={url} className="absolute inset-0 rounded-full" /> : null}
    </View>
  )
}
