import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import type { Schema } from '@/lib/api/types'
import { formatTimeAgo } from '@/lib/dates'
import { formatPersonName, joinDetails } from '@/lib/text'
import { REPORT_ACTIONS, type ReportAction } from '@/server/src/rules/safety'

const ACTION_VARIANTS = { dismiss: 'secondary', remove: 'dangerSoft', suspend: 'danger' } as const

type ReportCardProps = { report: Schema<'Report'>; onAction: (action: ReportAction) => void }

export function ReportCard({ report, onAction }: ReportCardProps): ReactElement {
  const { t } = useTranslation('safety')
  const navigation = useAppNavigation()
  const { reportedUser, subjectType, reportCount } = report
  const actions = REPORT_ACTIONS.filter((action) => action !== 'remove' || report.content !== '')
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={reportedUser.name} url={reportedUser.avatarUrl} />
        <View className="flex-1">
          <AppText variant="bodyBold" numberOfLines={2}>
            {formatPersonName(reportedUser.name)}
          </AppText>
          <AppText variant="detail" color="muted">
            {joinDetails([t(`subjects.${subjectType}`), formatTimeAgo(report.createdAt)])}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="danger" icon="flag" label={t(`reasons.${report.reason}`)} />
        {reportCount > 1 && (
          <Badge tone="warning" label={t('queue.reportCount', { count: reportCount })} />
        )}
      </View>
      <View className="gap-2 rounded-control bg-surface p-3.5">
        <AppText color={report.content ? 'primary' : 'muted'}>
          {report.content || t('queue.noContent')}
        </AppText>
        {subjectType === 'property' && (
          <Button
            label={t('queue.viewListing')}
            variant="white"
            size="small"
            onPress={() => navigation.navigate('ListingDetail', { propertyId: report.subjectId })}
          />
        )}
      </View>
      <View>
        <AppText variant="label" color="muted">
          {t('queue.reportedBy', { name: formatPersonName(report.reporterName) })}
        </AppText>
        {report.details ? <AppText variant="detail">{report.details}</AppText> : null}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <Button
            key={action}
            label={t(`queue.actions.${action}`)}
            variant={ACTION_VARIANTS[action]}
            size="small"
            className="grow"
            onPress={() => onAction(action)}
          />
        ))}
      </View>
    </Card>
  )
}
