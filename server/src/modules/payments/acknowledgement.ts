import type { Context } from '../../context.ts'
import {
  drawHeading,
  drawParagraph,
  drawRows,
  drawTotal,
  formatLongDate,
  formatLongInstant,
  renderPdf
} from '../../documents/pdf.ts'
import { formatPesos } from '../../rules/money.ts'
import { getBill } from '../billing/bills.ts'
import { paymentErrors } from './errors.ts'
import { PAYMENT_METHOD_NAMES } from './notifications.ts'

export async function renderAcknowledgement(
  context: Context,
  userId: string,
  billId: string
): Promise<Buffer> {
  const bill = await getBill(context, userId, billId)
  const payment = bill.payments.find(({ id }) => id === bill.paymentId)
  if (!payment?.paidAt) throw paymentErrors.bill_not_paid()

  const details: [string, string][] = [
    ['Paid by', bill.tenantName || 'Deleted user'],
    ['Paid to', bill.workspaceName || 'Deleted user'],
    ['For', [bill.propertyTitle, bill.unitLabel].filter(Boolean).join(', ')],
    ['Paid on', `${formatLongInstant(payment.paidAt)} (Manila time)`],
    ['Method', PAYMENT_METHOD_NAMES[payment.method]],
    ['Payment reference', payment.providerRef],
    ['Bill due date', formatLongDate(bill.dueDate)],
    ['Bill ID', bill.id]
  ]
  if (payment.refundRequired) {
    const { refundedAt } = payment
    const refund = refundedAt
      ? `Returned on ${formatLongInstant(refundedAt)}`
      : 'Owed to the tenant'
    details.push(['Refund', refund])
  }
  const charges = bill.items.map(({ label, amountPhp }): [string, string] => [
    label,
    formatPesos(amountPhp)
  ])
  return renderPdf('Payment acknowledgement', (document) => {
    drawHeading(document, 'Amount received')
    drawParagraph(document, formatPesos(payment.amountPhp), 'amount')
    drawRows(document, details)
    drawHeading(document, 'Charges')
    drawRows(document, charges, 'right')
    drawTotal(document, 'Total', formatPesos(bill.totalPhp))
    drawParagraph(
      document,
      'This confirms a payment made through Pugad. It is not a BIR invoice or official receipt.',
      'caption'
    )
  })
}
