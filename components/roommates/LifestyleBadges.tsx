import type { ReactElement } from 'react'
import { View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/common/Badge'
import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'
import type { DeductionFactor, LifestyleBadge } from '@/server/src/rules/roommates'

const BADGES: Record<LifestyleBadge, { icon: IconName; factor?: DeductionFactor }> = {
  id_verified: { icon: 'shield-checkmark' },
  early_bird: { icon: 'sunny-outline', factor: 'sleep' },
  night_owl: { icon: 'moon-outline', factor: 'sleep' },
  very_tidy: { icon: 'sparkles-outline', factor: 'cleanliness' },
  tidy: { icon: 'sparkles-outline', factor: 'cleanliness' },
  fairly_tidy: { icon: 'shirt-outline', factor: 'cleanliness' },
  relaxed: { icon: 'cafe-outline', factor: 'cleanliness' },
  smoker: { icon: 'flame-outline', factor: 'smoking' },
  non_smoker: { icon: 'leaf-outline', factor: 'smoking' },
  has_pets: { icon: 'paw-outline', factor: 'pets' },
  rarely_hosts: { icon: 'person-outline' },
  sometimes_hosts: { icon: 'people-outline' },
  often_hosts: { icon: 'balloon-outline' }
}

type LifestyleBadgesProps = {
  badges: LifestyleBadge[]
  /** A badge for one of these factors is highlighted as a difference. */
  deductions: { factor: DeductionFactor }[]
  isCentered?: boolean
}

export function LifestyleBadges({
  badges,
  deductions,
  isCentered = false
}: LifestyleBadgesProps): ReactElement {
  const { t } = useTranslation('roommates')

  function getTone(badge: LifestyleBadge): Tone {
    if (badge === 'id_verified') return 'success'
    return deductions.some(({ factor }) => factor === BADGES[badge].factor) ? 'warning' : 'neutral'
  }

  return (
    <View className={clsx('flex-row flex-wrap gap-1.5', isCentered && 'justify-center')}>
      {badges.map((badge) => (
        <Badge
          key={badge}
          label={t(`badges.${badge}`)}
          icon={BADGES[badge].icon}
          tone={getTone(badge)}
        />
      ))}
    </View>
  )
}
