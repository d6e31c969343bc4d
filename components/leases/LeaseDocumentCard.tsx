import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import { useViewLeasePdf } from '@/hooks/leases/useViewLeasePdf'
import type { Schema } from '@/lib/api/types'
import { formatDateTime } from '@/lib/dates'

type LeaseDocumentCardProps = { lease: Schema<'Lease'> }

export function LeaseDocumentCard({ lease }: LeaseDocumentCardProps): ReactElement | null {
  const { t } = useTranslation('leases')
  const viewPdf = useViewLeasePdf(lease)
  if (!lease.document) return null
  const { landlordSignature, tenantSignature, tenantName, isAttached, sha256 } = lease.document
  const signatures = [
    { name: landlordSignature, signedAt: lease.landlordSignedAt },
    { name: tenantSignature ?? tenantName, signedAt: lease.tenantSignedAt }
  ]

  return (
    <Card className="gap-3 pt-2">
      <View className="border-b border-border pb-1">
        <ListRow
          icon="document-text-outline"
          tone="info"
          title={t('document.title')}
          subtitle={t(isAttached ? 'document.attached' : 'document.generated')}
          onPress={viewPdf}
        />
      </View>
      {signatures.map(({ name, signedAt }, index) => (
        <View key={index} className="flex-row items-center gap-2.5">
          <Icon
            name={signedAt ? 'checkmark-circle' : 'time-outline'}
            color={signedAt ? 'success' : 'warning'}
          />
          <View className="flex-1">
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" color="muted">
              {signedAt
                ? t('document.signedAt', { time: formatDateTime(signedAt) })
                : t('document.notSigned')}
            </AppText>
          </View>
        </View>
      ))}
      {sha256 && lease.tenantSignedAt ? (
        <View className="gap-0.5 rounded-[14px] bg-surface p-3">
          <AppText variant="caption" weight="bold">
            {t('document.fingerprint')}
          </AppText>
          <AppText selectable variant="micro" color="muted">
            {sha256.match(/.{8}/g)?.join(' ')}
          </AppText>
        </View>
      ) : null}
    </Card>
  )
}
