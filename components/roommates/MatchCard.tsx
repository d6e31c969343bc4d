import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { describeFactor, formatBudget } from '@/lib/roommates/wording'
import type { LifestyleBadge } from '@/server/src/rules/roommates'

import { ConnectionActions } from './ConnectionActions'
import { LifestyleBadges } from './LifestyleBadges'
import { ScoreRing } from './ScoreRing'
import { VerifiedName } from './VerifiedName'

const PROFILE_ONLY_BADGES: LifestyleBadge[] = ['id_verified', 'rarely_hosts', 'sometimes_hosts']

type MatchCardProps = { match: Schema<'RoommateMatch'> }

export const MatchCard = memo(function MatchCard({ match }: MatchCardProps): ReactElement {
  const { t } = useTranslation('roommates')
  const navigation = useAppNavigation()
  const { userId, name, badges, deductions } = match
  const isAwaitingAnswer = match.connection.status === 'received'
  const differences = deductions
    .map(({ factor, direction }) => describeFactor(factor, direction))
    .join(' ')

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('RoommateProfile', { userId })}
        className="gap-3 active:opacity-70">
        <View className="flex-row items-center gap-3">
          <Avatar name={name} url={match.avatarUrl} size={52} />
          <View className="flex-1">
            <VerifiedName
              name={name}
              isVerified={badges.includes('id_verified')}
              variant="subheading"
            />
            <View className="flex-row flex-wrap gap-x-2">
              <AppText variant="detail" color="muted">
                {match.cityName}
              </AppText>
              <AppText variant="detail">{formatBudget(match)}</AppText>
            </View>
          </View>
          <ScoreRing score={match.score} />
        </View>
        <LifestyleBadges
          badges={badges.filter((badge) => !PROFILE_ONLY_BADGES.includes(badge))}
          deductions={deductions}
        />
      </Pressable>
      <View className={clsx('gap-3', !isAwaitingAnswer && 'flex-row items-center')}>
        <AppText variant="detail" color="muted" className={clsx(!isAwaitingAnswer && 'flex-1')}>
          {differences || t('noDeductions')}
        </AppText>
        {/* The key resets the busy state when the list recycles this card. */}
        <ConnectionActions key={userId} match={match} size="small" />
      </View>
    </Card>
  )
})
