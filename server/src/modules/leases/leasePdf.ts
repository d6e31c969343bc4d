import {
  drawHeading,
  drawParagraph,
  drawRows,
  ensureSpace,
  formatLongDate,
  formatLongInstant,
  getContentBox,
  PDF_COLORS,
  renderPdf,
  setTextStyle,
  type PdfDocument
} from '../../documents/pdf.ts'
import type { LeaseTerms } from '../../rules/leases.ts'
import { formatPesos } from '../../rules/money.ts'
import type { PropertyType } from '../../rules/properties.ts'
import { getLeaseClauses } from './leaseClauses.ts'

export type LeasePremises = {
  landlordName: string
  propertyTitle: string
  propertyType: PropertyType
  address: string
  houseRules: string
}

type ContractText = LeaseTerms & LeasePremises & { issuerName: string; tenantName: string }

/** Everything that a lease document states. Stored as JSON when the lease is issued. */
export type LeaseContent = ContractText & { leaseId: string; issuedAt: string; isRenewal: boolean }

type Signature = { name: string; signedAt: Date }
type SignatureBox = { role: string; printedName: string; signature?: Signature }

const PREMISES_LABELS: Record<PropertyType, string> = {
  bed: 'Bedspace',
  room: 'Room',
  unit: 'Whole unit'
}

const BOX_GAP = 16
const BOX_PADDING = 14
const BOX_CAPTIONS_HEIGHT = 46

function drawSummary(document: PdfDocument, content: ContractText): void {
  const { startDate, endDate, unitLabel, propertyTitle } = content
  const premises = [propertyTitle, unitLabel ?? PREMISES_LABELS[content.propertyType]]
  const rows: [string, string][] = [
    ['Landlord', content.landlordName],
    ['Tenant', content.tenantName],
    ['Premises', premises.filter(Boolean).join(' · ')],
    ['Address', content.address],
    ['Term', `${formatLongDate(startDate)} to ${formatLongDate(endDate)}`],
    ['Monthly rent', `${formatPesos(content.rentPhp)}, due on day ${content.dueDay} of each month`],
    ['Security deposit', content.depositPhp > 0 ? formatPesos(content.depositPhp) : 'None']
  ]
  drawRows(
    document,
    rows.filter(([, value]) => value)
  )
}

function drawSignatureBoxes(document: PdfDocument, boxes: SignatureBox[]): void {
  const content = getContentBox(document)
  const boxWidth = (content.width - BOX_GAP) / 2
  const options = { width: boxWidth - 2 * BOX_PADDING }
  const measureNames = (style: 'signature' | 'strong'): number =>
    Math.max(
      ...boxes.map((box) => setTextStyle(document, style).heightOfString(box.printedName, options))
    )
  const signatureHeight = measureNames('signature') + 8
  const boxHeight = signatureHeight + measureNames('strong') + BOX_CAPTIONS_HEIGHT + BOX_PADDING

  ensureSpace(document, boxHeight + 40)
  drawHeading(document, 'Signatures')
  const top = document.y + 4
  for (const [index, { role, printedName, signature }] of boxes.entries()) {
    const boxLeft = content.left + index * (boxWidth + BOX_GAP)
    const left = boxLeft + BOX_PADDING
    const lineTop = top + BOX_PADDING + signatureHeight
    document.roundedRect(boxLeft, top, boxWidth, boxHeight, 8).fill(PDF_COLORS.surface)
    setTextStyle(document, 'signature').text(
      signature?.name ?? '',
      left,
      top + BOX_PADDING,
      options
    )
    document.moveTo(left, lineTop).lineTo(left + options.width, lineTop)
    document.lineWidth(0.75).stroke(PDF_COLORS.muted)
    setTextStyle(document, 'strong').text(printedName, left, lineTop + 6, options)
    setTextStyle(document, 'caption').text(role, options)
    const status = signature
      ? `Signed ${formatLongInstant(signature.signedAt)} PHT`
      : 'Not yet signed'
    document.fillColor(signature ? PDF_COLORS.success : PDF_COLORS.warning).text(status, options)
  }
}

function drawContract(
  document: PdfDocument,
  content: ContractText,
  signatures: { landlord?: Signature; tenant?: Signature }
): void {
  document.moveDown(0.5)
  drawSummary(document, content)

  const clauses = getLeaseClauses(content)
  if (content.houseRules) clauses.push(['House rules', content.houseRules])
  for (const [index, [heading, text]] of clauses.entries()) {
    drawHeading(document, `${index + 1}. ${heading}`)
    drawParagraph(document, text)
  }

  const landlordRole = content.issuerName === content.landlordName ? 'Landlord' : 'For the Landlord'
  drawSignatureBoxes(document, [
    { role: landlordRole, printedName: content.issuerName, signature: signatures.landlord },
    { role: 'Tenant', printedName: content.tenantName, signature: signatures.tenant }
  ])
}

export function renderLeasePdf(
  content: LeaseContent,
  tenantSignature?: Signature
): Promise<Buffer> {
  const issuedAt = new Date(content.issuedAt)
  const title = content.isRenewal ? 'Renewal of Contract of Lease' : 'Contract of Lease'
  return renderPdf(title, (document) => {
    const reference = `Issued ${formatLongInstant(issuedAt)} PHT · Reference ${content.leaseId}`
    drawParagraph(document, reference, 'caption')
    const landlord = { name: content.issuerName, signedAt: issuedAt }
    drawContract(document, content, { landlord, tenant: tenantSignature })
  })
}

export function renderPreviewPdf(content: Omit<ContractText, 'tenantName'>): Promise<Buffer> {
  return renderPdf('Contract of Lease', (document) => {
    drawParagraph(document, 'Preview. This copy is not issued or signed.', 'caption')
    drawContract(document, { ...content, tenantName: "(Tenant's name)" }, {})
  })
}
