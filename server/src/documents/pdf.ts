import { createRequire } from 'node:module'
import { buffer } from 'node:stream/consumers'

import { openSync } from 'fontkit'
import PdfKitDocument from 'pdfkit'

import { TIME_ZONE, toInstant, type CalendarDate } from '../rules/calendar.ts'

export type PdfDocument = PDFKit.PDFDocument

export const PDF_COLORS = {
  primary: '#1F2A44',
  muted: '#5B647A',
  border: '#E4E7EE',
  surface: '#F4F5F9',
  accent: '#FFB627',
  success: '#0B7A5B',
  warning: '#8A5A00'
}

const PAGE_MARGIN = 56
const FOOTER_HEIGHT = 16
const ROW_PADDING = 5
const LABEL_WIDTH = 140

const { resolve } = createRequire(import.meta.url)

// PDFKit takes a parsed font too, though its type declarations list only paths and bytes.
function openFont(path: string): PDFKit.Mixins.PDFFontSource {
  return openSync(resolve(`@expo-google-fonts/${path}`)) as unknown as PDFKit.Mixins.PDFFontSource
}

// Documents share the parsed fonts, because decoding their layout tables takes most of a render.
// Noto Sans covers ₱ and the Latin, Greek, Cyrillic and Devanagari scripts.
const FONTS = {
  regular: openFont('noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: openFont('noto-sans/700Bold/NotoSans_700Bold.ttf'),
  italic: openFont('noto-sans/500Medium_Italic/NotoSans_500Medium_Italic.ttf'),
  brand: openFont('plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf')
}

const TEXT_STYLES = {
  title: { font: 'brand', size: 22, color: PDF_COLORS.primary },
  amount: { font: 'bold', size: 24, color: PDF_COLORS.primary },
  heading: { font: 'bold', size: 11, color: PDF_COLORS.primary },
  body: { font: 'regular', size: 9.5, color: PDF_COLORS.primary },
  strong: { font: 'bold', size: 9.5, color: PDF_COLORS.primary },
  label: { font: 'regular', size: 9.5, color: PDF_COLORS.muted },
  caption: { font: 'regular', size: 8, color: PDF_COLORS.muted },
  signature: { font: 'italic', size: 15, color: PDF_COLORS.primary }
}

const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: TIME_ZONE })
const timeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: TIME_ZONE })

/** Returns "January 11, 2027". */
export function formatLongDate(date: CalendarDate): string {
  return dateFormat.format(toInstant(date))
}

/** Returns "January 11, 2027, 10:00 AM" in Manila time. */
export function formatLongInstant(instant: Date): string {
  return `${dateFormat.format(instant)}, ${timeFormat.format(instant).replace(/\s/g, ' ')}`
}

export function setTextStyle(document: PdfDocument, style: keyof typeof TEXT_STYLES): PdfDocument {
  const { font, size, color } = TEXT_STYLES[style]
  return document.font(font).fontSize(size).fillColor(color)
}

export function getContentBox({ page }: PdfDocument): { left: number; width: number } {
  return { left: PAGE_MARGIN, width: page.width - 2 * PAGE_MARGIN }
}

/** Starts a new page unless `height` points remain on the current one. */
export function ensureSpace(document: PdfDocument, height: number): void {
  if (document.y + height > document.page.maxY()) document.addPage()
}

function drawRule(document: PdfDocument): void {
  const { left, width } = getContentBox(document)
  document.moveTo(left, document.y).lineTo(left + width, document.y)
  document.lineWidth(0.75).stroke(PDF_COLORS.border)
}

export function drawHeading(document: PdfDocument, text: string): void {
  document.y += 12
  ensureSpace(document, 56)
  setTextStyle(document, 'heading').text(text, PAGE_MARGIN, document.y)
  document.y += 3
}

export function drawParagraph(
  document: PdfDocument,
  text: string,
  style: keyof typeof TEXT_STYLES = 'body'
): void {
  setTextStyle(document, style).text(text, PAGE_MARGIN, document.y, { lineGap: 1.5 })
  document.y += 4
}

export function drawTotal(document: PdfDocument, label: string, value: string): void {
  const { left, width } = getContentBox(document)
  ensureSpace(document, 32)
  const top = document.y + ROW_PADDING
  setTextStyle(document, 'heading').text(label, left, top)
  document.text(value, left, top, { width, align: 'right' })
  document.y += 16
}

/** Draws a two-column table with a rule under each row. */
export function drawRows(
  document: PdfDocument,
  rows: [label: string, value: string][],
  valueAlign: 'left' | 'right' = 'left'
): void {
  const { left, width } = getContentBox(document)
  const labelWidth = valueAlign === 'left' ? LABEL_WIDTH : width - LABEL_WIDTH
  const labelOptions = { width: labelWidth - 12 }
  const valueOptions = { width: width - labelWidth, align: valueAlign }
  for (const [label, value] of rows) {
    const height = Math.max(
      setTextStyle(document, 'label').heightOfString(label, labelOptions),
      setTextStyle(document, 'strong').heightOfString(value, valueOptions)
    )
    ensureSpace(document, height + 2 * ROW_PADDING)
    const top = document.y + ROW_PADDING
    setTextStyle(document, 'label').text(label, left, top, labelOptions)
    setTextStyle(document, 'strong').text(value, left + labelWidth, top, valueOptions)
    document.y = top + height + ROW_PADDING
    drawRule(document)
  }
  document.x = left
  document.y += 4
}

function drawLetterhead(document: PdfDocument, title: string): void {
  const { left, width } = getContentBox(document)
  const logoLeft = left + width - 74
  document.rect(0, 0, document.page.width, 8).fill(PDF_COLORS.primary)
  document.save().translate(logoLeft, PAGE_MARGIN).scale(0.38)
  document
    .path(
      'M27.5 7.6a7 7 0 0 1 9 0l18 15.2a7 7 0 0 1 2.5 5.3V51a7 7 0 0 1-7 7H14a7 7 0 0 1-7-7V28.1a7 7 0 0 1 2.5-5.3z'
    )
    .fill(PDF_COLORS.accent)
  document.path('M23 58V39a9 9 0 0 1 18 0v19z').fill(PDF_COLORS.primary).restore()
  setTextStyle(document, 'title').fontSize(15)
  document.text('Pugad', logoLeft + 27, PAGE_MARGIN + 3, { lineBreak: false })
  setTextStyle(document, 'title').text(title, left, PAGE_MARGIN - 4, { width: width - 90 })
  document.y += 4
}

function drawFooters(document: PdfDocument, title: string): void {
  const { left, width } = getContentBox(document)
  const { count: pageCount } = document.bufferedPageRange()
  for (let index = 0; index < pageCount; index++) {
    document.switchToPage(index)
    // pdfkit adds a page for text below the bottom margin.
    document.page.margins.bottom = 0
    const top = document.page.height - PAGE_MARGIN + FOOTER_HEIGHT / 2
    setTextStyle(document, 'caption').text(title, left, top, { width })
    document.text(`Page ${index + 1} of ${pageCount}`, left, top, { width, align: 'right' })
  }
}

/** Renders an A4 document with the letterhead and page numbers; `draw` adds the content. */
export function renderPdf(title: string, draw: (document: PdfDocument) => void): Promise<Buffer> {
  const document = new PdfKitDocument({
    size: 'A4',
    margins: {
      top: PAGE_MARGIN,
      left: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN + FOOTER_HEIGHT
    },
    bufferPages: true,
    lang: 'en-PH',
    displayTitle: true,
    info: { Title: title, Creator: 'Pugad' }
  })
  for (const [name, font] of Object.entries(FONTS)) document.registerFont(name, font)
  drawLetterhead(document, title)
  draw(document)
  drawFooters(document, title)
  document.end()
  return buffer(document)
}
