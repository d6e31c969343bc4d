import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Badge } from '@/components/common/Badge'
import { Card } from '@/components/common/Card'
import { DetailRow } from '@/components/common/DetailRow'
import { Section } from '@/components/common/Section'
import type { Schema } from '@/lib/api/types'
import {
  formatBillDate,
  formatItemLabel,
  formatReminderDay,
  getBillBadge
} from '@/lib/billing/format'
import { formatDate, getToday } from '@/lib/dates'
import { formatPersonName } from '@/lib/text'
import { isUnsettled } from '@/server/src/rules/billing'
import { formatPesos } from '@/server/src/rules/money'

import { BillNotices } from './BillNotices'
import { BillPayment } from './BillPayment'
import { UtilityCalculation } from './UtilityCalculation'

type BillDetailsProps = { bill: Schema<'Bill'> }

export function BillDetails({ bill }: BillDetailsProps): ReactElement {
  const { t } = useTranslation(['billing', 'leases', 'listings'])
  const { utilityShare } = bill
  const reminderDays = [...new Set([...bill.reminderDays, 0])]
  return (
    <>
      <View className="items-center gap-1 pb-1">
        <Badge {...getBillBadge(bill)} />
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatPesos(bill.totalPhp)}
        </AppText>
        {!bill.isTenant && (
          <AppText variant="bodyBold" className="text-center">
            {formatPersonName(bill.tenantName)}
          </AppText>
        )}
        <AppText color="muted" className="text-center">
          {formatBillDate(bill)}
        </AppText>
      </View>
      <BillNotices bill={bill} />
      <Card>
        {bill.items.map(({ label, amountPhp }, index) => (
          <DetailRow
            key={index}
            label={formatItemLabel(bill.kind, label)}
            value={formatPesos(amountPhp)}
          />
        ))}
        <DetailRow isTotal label={t('total')} value={formatPesos(bill.totalPhp)} />
      </Card>
      {utilityShare && (
        <Section title={t('utility.calculation')}>
          <UtilityCalculation calculation={utilityShare}>
            <DetailRow
              isTotal
              label={t('utility.share', utilityShare)}
              value={formatPesos(utilityShare.amountPhp)}
            />
          </UtilityCalculation>
          <AppText variant="caption" color="muted">
            {t('utility.rounding')}
          </AppText>
        </Section>
      )}
      {bill.payments.length > 0 && (
        <Section title={t('bill.payments')}>
          {bill.payments.map((payment) => (
            <BillPayment key={payment.id} payment={payment} />
          ))}
        </Section>
      )}
      <Section title={t('bill.details')}>
        <Card variant="surface">
          <DetailRow label={t('bill.payee')} value={formatPersonName(bill.workspaceName)} />
          <DetailRow
            label={t('bill.listing')}
            value={bill.propertyTitle || t('listings:untitled')}
          />
          {bill.unitLabel ? (
            <DetailRow label={t('leases:terms.unitLabel')} value={bill.unitLabel} />
          ) : null}
          <DetailRow label={t('bill.issued')} value={formatDate(bill.createdAt)} />
          <DetailRow label={t('statement.dueDate')} value={formatDate(bill.dueDate)} />
          {isUnsettled(bill.status) && bill.dueDate >= getToday() && (
            <DetailRow
              label={t('reminders.label')}
              value={reminderDays.map(formatReminderDay).join('\n')}
            />
          )}
        </Card>
      </Section>
    </>
  )
}
